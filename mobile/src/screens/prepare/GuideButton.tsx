import type { ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { GuideId } from '../../types/guide.types';

export function GuideButton({ guideId, label }: { guideId: GuideId; label: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label={label}
      icon="book-open"
      variant="secondary"
      onPress={() => navigation.navigate('Guide', { guideId })}
    />
  );
}
