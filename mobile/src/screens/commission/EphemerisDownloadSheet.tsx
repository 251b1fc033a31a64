import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/base/AppText';
import { FormField } from '../../components/base/FormField';
import { downloadUrlSchema } from '../../domain/ephemeris/downloadUrl';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  downloadEphemerisFile,
  useEphemerisFiles,
} from '../../store/commissioning/ephemerisFileStore';
import { FormSheet } from '../common/FormSheet';
import { runWithRetryDialog } from './retryDialog';

const downloadFormSchema = z.object({ url: downloadUrlSchema });

function downloadWithRetry({ url }: { url: string }): Promise<boolean> {
  Keyboard.dismiss();
  return runWithRetryDialog(() => downloadEphemerisFile(url), { title: 'Download failed' });
}

export function EphemerisDownloadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const lastUrl = useEphemerisFiles().find(({ sourceUrl }) => sourceUrl)?.sourceUrl;
  const form = useSchemaForm(downloadFormSchema, { url: lastUrl ?? '' });
  return (
    <FormSheet
      title="Download an ephemeris"
      saveLabel="Download"
      form={form}
      onSave={downloadWithRetry}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Your operator gives you this address. The download needs mobile data, or a Wi-Fi with
        internet.
      </AppText>
      <FormField
        control={form.control}
        name="url"
        label="File address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
