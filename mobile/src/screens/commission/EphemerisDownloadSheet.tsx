import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { Sheet } from '../../components/base/Sheet';
import { downloadUrlSchema } from '../../domain/ephemeris/downloadUrl';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { downloadEphemerisFile, useEphemerisFiles } from '../../store/ephemerisFileStore';
import { runWithRetryDialog } from './retryDialog';

const downloadFormSchema = z.object({ url: downloadUrlSchema });

export function EphemerisDownloadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const lastUrl = useEphemerisFiles().find(({ sourceUrl }) => sourceUrl)?.sourceUrl;
  const { control, handleSubmit, formState } = useSchemaForm(downloadFormSchema, {
    url: lastUrl ?? '',
  });
  const { isDirty } = formState;
  const [startDownload, isDownloading] = useAsyncAction(
    handleSubmit(async ({ url }) => {
      Keyboard.dismiss();
      if (
        await runWithRetryDialog(() => downloadEphemerisFile(url), { title: 'Download failed' })
      ) {
        onClose();
      }
    }),
    'Download failed',
  );

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title="Download an ephemeris"
      onClose={requestClose}
      footer={
        <Button label="Download" icon="download" isBusy={isDownloading} onPress={startDownload} />
      }
    >
      <AppText color="textSecondary">
        Your operator gives you this address. The download needs mobile data, or a Wi-Fi with
        internet.
      </AppText>
      <FormField
        control={control}
        name="url"
        label="File address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => startDownload()}
      />
    </Sheet>
  );
}
