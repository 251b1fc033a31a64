import type { ReactElement } from 'react';
import { VERIFIER_LABELS } from '../../domain/commissioning/checkLabels';
import { formatDateTime } from '../../domain/format/dates';
import type { EphemerisUpload } from '../../types/ephemeris.types';
import { Banner } from '../base/Banner';

/** Shown only while no upload runs, so the `uploading` status means that the app was closed. */
export function UploadStatusBanner({ upload }: { upload: EphemerisUpload }): ReactElement {
  const { status, error, fileName, verifiedBy, updatedAt } = upload;
  if (status !== 'done') {
    return (
      <Banner
        tone="caution"
        title="Not uploaded"
        message={error ?? 'The last upload was interrupted. Upload the file again.'}
      />
    );
  }
  return (
    <Banner
      tone="good"
      title={VERIFIER_LABELS[verifiedBy]}
      message={`${fileName ?? 'The ephemeris'} was loaded on ${formatDateTime(updatedAt)}.`}
    />
  );
}
