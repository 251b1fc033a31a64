import { delay } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button, type ButtonProps } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Panes } from '../../components/base/Panes';
import { CheckList } from '../../components/commission/CheckList';
import { CommissioningProgress } from '../../components/commission/CommissioningProgress';
import { ManualZoneValues } from '../../components/commission/ManualZoneValues';
import { CHECK_LABELS } from '../../domain/commissioning/checkLabels';
import { getCurrentCheck, PENDING_CHECKS } from '../../domain/commissioning/commissioningRun';
import { getCorrectionPage } from '../../domain/commissioning/correctionPage';
import { summarizeRun } from '../../domain/commissioning/runSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCommissioningRunner } from '../../hooks/useCommissioningRunner';
import { useIsTerminalConnected } from '../../hooks/useIsTerminalConnected';
import { useJob } from '../../hooks/useJob';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useJobBlockage } from '../../hooks/useSky';
import { useWizardNavigation } from '../../hooks/useWizardNavigation';
import { playSuccessHaptic } from '../../services/system/haptics.service';
import {
  confirmAndRestartCommissioning,
  confirmCheck,
  useCommissioningRun,
} from '../../store/commissioning/commissioningStore';
import type { CheckId, CommissioningRun } from '../../types/commissioning.types';
import type { ScreenProps } from '../../types/navigation.types';
import { WizardScreen } from '../jobs/WizardScreen';
import { CheckActions } from './CheckActions';
import { showRetryDialog } from './retryDialog';

const CONFIRMATION_LABELS: Record<CheckId, string> = {
  terminal: 'The serial matches',
  antenna: 'The antenna is healthy',
  level: 'The tilt is right',
  zones: 'The zones match',
  ephemeris: 'The ephemeris is loaded',
  position: 'It has a 3D fix',
  trueNorth: 'North is calibrated',
  service: 'The service is up',
};

/** The button stays busy this long, so a double tap cannot confirm the next check unread. */
const CONFIRMATION_LOCK_MS = 500;

export function CommissioningScreen({ route }: ScreenProps<'Commissioning'>): ReactElement {
  const { installationId } = route.params;
  const navigation = useAppNavigation();
  const { openPage } = useWizardNavigation(installationId, 'Commissioning');
  const job = useJob(installationId);
  const run = useCommissioningRun(installationId);
  const { config, isSaved } = useJobBlockage(installationId);
  const isConnected = useIsTerminalConnected();
  const isMotionReduced = useReducedMotion();
  const checks = run?.checks ?? PENDING_CHECKS;
  const check = run ? getCurrentCheck(run) : undefined;
  const { phase, ...summary } = summarizeRun(job, check, isConnected);

  const [retryRun] = useAsyncAction(
    () => confirmAndRestartCommissioning(installationId),
    'Could not start again',
  );
  const [confirmCurrentCheck, isConfirming] = useAsyncAction(
    (checkId: CheckId) =>
      Promise.all([confirmCheck(installationId, checkId), delay(CONFIRMATION_LOCK_MS)]),
    'Could not save',
  );

  function openTroubleshooting(checkId: CheckId): void {
    navigation.navigate('Troubleshooting', { checkId, jobId: installationId });
  }

  async function announceResult(finishedRun: CommissioningRun): Promise<void> {
    const failedCheck = getCurrentCheck(finishedRun);
    if (!failedCheck) {
      playSuccessHaptic();
      return;
    }
    const shouldRetry = await showRetryDialog(failedCheck.detail, {
      title: `${CHECK_LABELS[failedCheck.id]} check failed`,
      onTroubleshoot: () => openTroubleshooting(failedCheck.id),
    });
    if (shouldRetry) {
      retryRun();
    }
  }

  const saveErrorMessage = useCommissioningRunner(job, announceResult);

  function getMainAction(): Partial<ButtonProps> {
    if (phase === 'passed') {
      return { label: 'Continue to report', isDisabled: isConfirming };
    }
    if (!isConnected) {
      return {
        label: 'Connect terminal',
        icon: 'wifi',
        onPress: () => navigation.navigate('Connect'),
      };
    }
    if (phase === 'failed') {
      return { label: 'Retry', icon: 'refresh-cw', onPress: retryRun };
    }
    if (check?.status === 'needsConfirmation') {
      const label = CONFIRMATION_LABELS[check.id];
      return {
        label,
        icon: 'check',
        isBusy: isConfirming,
        onPress: () => confirmCurrentCheck(check.id),
      };
    }
    return check?.id === 'ephemeris'
      ? { label: 'Load the ephemeris', onPress: () => openPage('Ephemeris') }
      : { label: 'Checking…', isBusy: true };
  }

  return (
    <WizardScreen installationId={installationId} page="Commissioning" action={getMainAction()}>
      {saveErrorMessage !== null && (
        <Banner tone="fault" title="Progress not saved" message={saveErrorMessage} />
      )}
      <Panes>
        <>
          <Card edgeTone={summary.tone}>
            <CommissioningProgress
              {...summary}
              passedCount={checks.filter(({ status }) => status === 'passed').length}
              checkCount={checks.length}
              isAnimated={!isMotionReduced}
            />
            {check && phase !== 'paused' && (
              <CheckActions
                check={check}
                correctionPage={getCorrectionPage(check, config)}
                waitedMs={run?.waitedMs[check.id] ?? 0}
                onOpenPage={openPage}
                onTroubleshoot={() => openTroubleshooting(check.id)}
              />
            )}
          </Card>
          {!isSaved && (
            <Banner
              tone="caution"
              message="The blockage settings have unsaved changes. The terminal gets only what is saved."
              action={{ label: 'Review the changes', onPress: () => openPage('BlockageSettings') }}
            />
          )}
          {phase === 'needsConfirmation' && check?.id === 'zones' && config && (
            <ManualZoneValues config={config} />
          )}
        </>
        <>
          <CheckList checks={checks} />
          {phase !== 'passed' && (
            <Button
              label="Report a failed visit"
              variant="secondary"
              onPress={() => openPage('Report')}
            />
          )}
          {phase === 'passed' && (
            <Button label="Commission again" variant="secondary" onPress={retryRun} />
          )}
        </>
      </Panes>
    </WizardScreen>
  );
}
