import type { ReactElement } from 'react';
import { BRAND_MARK } from '../../constants/brandMark';
import { DrawingView } from '../charts/DrawingView';

export function BrandMark({ size }: { size: number }): ReactElement {
  return <DrawingView drawing={BRAND_MARK} maxWidth={size} />;
}
