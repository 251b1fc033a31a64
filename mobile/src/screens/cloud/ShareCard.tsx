import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import type { ButtonProps } from '../../components/base/Button';
import { ProgressBar } from '../../components/base/ProgressBar';
import { DeliveryCard } from '../../components/outbox/DeliveryCard';
import { SHARE_APPEARANCES } from '../../constants/deliveryStates';
import { describeShare, getShareState, type ShareState } from '../../domain/outbox/shareState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { retryItem } from '../../store/outbox/itemDelivery';
import {
  queueShareRevocation,
  reportShareStore,
  useShareProgressStore,
} from '../../store/report/reportShareStore';
import { copyText } from '../../store/system/clipboard';
import { requestConfirmation } from '../../store/system/dialogStore';
import { createStyleHook, MONOSPACE_FONT, RADIUS, SPACE } from '../../theme';
import type { ReportShare } from '../../types/outbox.types';

async function copyLink({ link }: ReportShare): Promise<void> {
  if (link) {
    await copyText('Link', link.url);
  }
}

/** An unfinished upload has no link to lose, so it is cancelled without a question. */
async function confirmAndRevoke({ id, link }: ReportShare): Promise<void> {
  const isConfirmed =
    link === null ||
    (await requestConfirmation({
      title: 'Revoke this link?',
      message: 'It stops working for everyone who has it. Copies that they downloaded remain.',
      confirmLabel: 'Revoke link',
      isDestructive: true,
    }));
  if (isConfirmed) {
    await queueShareRevocation(id);
  }
}

interface ShareCardProps {
  share: ReportShare;
  nowMs: number;
}

export function ShareCard({ share, nowMs }: ShareCardProps): ReactElement {
  const styles = useStyles();
  const state = getShareState(share, nowMs);
  const uploadedFraction = useShareProgressStore((fractions) => fractions[share.id]);
  const isUploading = state === 'queued' && uploadedFraction !== undefined;
  const [handleCopy] = useAsyncAction(() => copyLink(share), 'Could not copy the link');
  const [handleRevoke] = useAsyncAction(() => confirmAndRevoke(share), 'Could not stop sharing');
  const [handleRetry] = useAsyncAction(
    () => retryItem(reportShareStore, share.id),
    'Could not retry',
  );

  const actionsByState: Partial<Record<ShareState, ButtonProps[]>> = {
    queued: [{ label: 'Cancel upload', onPress: handleRevoke }],
    failed: [
      { label: 'Retry', onPress: handleRetry },
      { label: 'Remove', variant: 'destructive', onPress: handleRevoke },
    ],
    open: [
      { label: 'Copy link', icon: 'copy', onPress: handleCopy },
      { label: 'Revoke', variant: 'destructive', onPress: handleRevoke },
    ],
  };

  return (
    <DeliveryCard
      category="Report link"
      title={share.fileName}
      appearance={SHARE_APPEARANCES[isUploading ? 'uploading' : state]}
      message={
        isUploading
          ? `${Math.round(uploadedFraction * 100)}% sent. You can keep working in the app.`
          : describeShare(share, nowMs)
      }
      actions={actionsByState[state]}
    >
      {isUploading && <ProgressBar label="Upload progress" fraction={uploadedFraction} />}
      {state === 'open' && (
        <AppText selectable variant="caption" style={styles.url}>
          {share.link?.url}
        </AppText>
      )}
    </DeliveryCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  url: {
    padding: SPACE.x3,
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
    fontFamily: MONOSPACE_FONT,
  },
}));
