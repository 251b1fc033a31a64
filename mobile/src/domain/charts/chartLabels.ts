import type { Shape, TextGeometry } from '../../types/drawing.types';
import type { ColorRole } from '../../types/theme.types';

export const LABEL_FONT_SIZE = 13;
export const LABEL_LINE_HEIGHT = 18;

export function createChartLabel(
  label: Omit<TextGeometry, 'kind' | 'fontSize'>,
  fill: ColorRole = 'textSecondary',
): Shape {
  return { kind: 'text', fontSize: LABEL_FONT_SIZE, fill, ...label };
}
