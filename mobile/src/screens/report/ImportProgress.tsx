import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Column } from '../../components/base/Layout';
import { ProgressBar } from '../../components/base/ProgressBar';
import { usePhotoImportStore } from '../../store/report/photoImportStore';

export function ImportProgress(): ReactElement | null {
  const progress = usePhotoImportStore((state) => state.progress);
  if (!progress) {
    return null;
  }
  const { finishedCount, totalCount } = progress;
  return (
    <Column gap="x1">
      <AppText variant="caption" aria-live="polite">
        Adding photo {finishedCount + 1} of {totalCount}
      </AppText>
      <ProgressBar label="Adding photos" fraction={finishedCount / totalCount} />
    </Column>
  );
}
