import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button, type ButtonProps } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ProgressBar } from '../../components/base/ProgressBar';
import { EphemerisFileCard } from '../../components/commission/EphemerisFileCard';
import { NoEphemerisState } from '../../components/commission/NoEphemerisState';
import { UploadStatusBanner } from '../../components/commission/UploadStatusBanner';
import { findSerialMismatch } from '../../domain/commissioning/equipmentChecks';
import { getValidUpload, isEphemerisStepDone } from '../../domain/ephemeris/ephemerisStep';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useJob } from '../../hooks/useJob';
import { useSaveAndContinue } from '../../hooks/useSaveAndContinue';
import { useSelectedEphemeris } from '../../hooks/useSelectedEphemeris';
import {
  restartCommissioning,
  useCommissioningRun,
} from '../../store/commissioning/commissioningStore';
import { shareEphemerisFile } from '../../store/commissioning/ephemerisFileStore';
import {
  confirmEphemerisFile,
  confirmEphemerisLoadedByHand,
  uploadEphemeris,
  useEphemerisUpload,
  useEphemerisProgressStore,
} from '../../store/commissioning/ephemerisUploadStore';
import { selectLiveDriver, useLinkStore } from '../../store/terminal/linkStore';
import type { Installation } from '../../types/job.types';
import type { ScreenProps } from '../../types/navigation.types';
import { TerminalPageButton } from '../common/TerminalPageButton';
import { WizardScreen } from '../jobs/WizardScreen';
import { EphemerisSources } from './EphemerisSources';
import { runWithRetryDialog } from './retryDialog';

async function uploadAndResume(job: Installation): Promise<void> {
  await uploadEphemeris(job.id);
  if (job.state === 'failed') {
    await restartCommissioning(job.id);
  }
}

export function EphemerisScreen({ route }: ScreenProps<'Ephemeris'>): ReactElement {
  const { installationId } = route.params;
  const navigation = useAppNavigation();
  const job = useJob(installationId);
  const { file, nowMs, pickAction } = useSelectedEphemeris();
  const run = useCommissioningRun(installationId);
  const upload = getValidUpload(useEphemerisUpload(installationId), run);
  const { fraction } = useEphemerisProgressStore();
  const driver = useLinkStore(selectLiveDriver);
  const identity = useLinkStore((state) => state.identity);
  const serialMismatch = driver && identity && findSerialMismatch({ job, identity });
  const isDone = isEphemerisStepDone(job, upload, file);
  const isLoadedManually = driver !== null && !driver.uploadEphemeris && !serialMismatch;

  const [shareFile] = useAsyncAction(shareEphemerisFile, 'Could not save a copy');
  const confirmAction = useSaveAndContinue(installationId, 'Ephemeris', async () => {
    await confirmEphemerisLoadedByHand(installationId);
    return true;
  });
  const uploadAction = useSaveAndContinue(
    installationId,
    'Ephemeris',
    async () =>
      (await confirmEphemerisFile()) &&
      runWithRetryDialog(() => uploadAndResume(job), {
        title: 'Upload failed',
        onTroubleshoot: () =>
          navigation.navigate('Troubleshooting', { topic: 'ephemeris', jobId: installationId }),
      }),
  );

  function getMainAction(): Partial<ButtonProps> {
    if (isDone) {
      return { isDisabled: uploadAction.isBusy };
    }
    if (isLoadedManually) {
      return { label: 'I have loaded it', ...confirmAction };
    }
    if (!file) {
      return pickAction;
    }
    if (!driver || serialMismatch) {
      return {
        label: 'Connect terminal',
        icon: 'wifi',
        onPress: () => navigation.navigate('Connect'),
      };
    }
    return { label: 'Upload and commission', ...uploadAction };
  }

  return (
    <WizardScreen
      installationId={installationId}
      page="Ephemeris"
      action={getMainAction()}
      isSingleColumn
    >
      {serialMismatch !== null && !isDone && (
        <Banner tone="caution" title="A different terminal" message={serialMismatch} />
      )}
      {upload && fraction === null && !uploadAction.isBusy && (
        <UploadStatusBanner upload={upload} />
      )}
      {isLoadedManually && !isDone && (
        <Card edgeTone="action">
          <AppText role="heading" variant="heading">
            Load it on the terminal’s page
          </AppText>
          <AppText color="textSecondary">
            Boresight cannot upload to this terminal. Load a current ephemeris on its own page, then
            confirm here.
          </AppText>
          <TerminalPageButton />
        </Card>
      )}
      {file && (
        <EphemerisFileCard file={file} nowMs={nowMs}>
          {fraction !== null && (
            <>
              <ProgressBar label="Ephemeris upload" fraction={fraction} />
              <AppText
                variant="caption"
                color="textSecondary"
              >{`Uploading… ${Math.round(fraction * 100)}%`}</AppText>
            </>
          )}
          {isDone && driver?.uploadEphemeris && (
            <Button label="Upload again" variant="secondary" icon="upload" {...uploadAction} />
          )}
          {isLoadedManually && (
            <Button
              label="Save a copy for the browser"
              variant="secondary"
              icon="share"
              onPress={() => shareFile(file)}
            />
          )}
        </EphemerisFileCard>
      )}
      {!file && !isLoadedManually && <NoEphemerisState />}
      <EphemerisSources
        onPickFile={file || isLoadedManually || isDone ? pickAction.onPress : undefined}
        isDisabled={uploadAction.isBusy}
      />
    </WizardScreen>
  );
}
