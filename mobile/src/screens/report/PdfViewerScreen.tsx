import { useState, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { sharePdfFile } from '../../services/media/pdf.service';
import { getPorts } from '../../services/ports.service';
import type { ScreenProps } from '../../types/navigation.types';

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>): ReactElement {
  const { title, uri, fileName } = route.params;
  const { PdfView } = getPorts().views;
  const [hasFailed, setHasFailed] = useState(false);
  const [shareFile, isSharing] = useAsyncAction(
    () => sharePdfFile(uri, fileName),
    'Could not send the file',
  );

  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <Button
          label="Send or open in another app"
          icon="share"
          isBusy={isSharing}
          onPress={shareFile}
        />
      }
    >
      {hasFailed ? (
        <EmptyState
          icon="file-text"
          title="This PDF could not be shown"
          hint="Try again, or open it in another app."
          action={{ label: 'Retry', variant: 'secondary', onPress: () => setHasFailed(false) }}
        />
      ) : (
        <PdfView uri={uri} onError={() => setHasFailed(true)} />
      )}
    </Screen>
  );
}
