import { noop } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { IconTile } from '../../components/base/Icon';
import { Column } from '../../components/base/Layout';
import { Section } from '../../components/base/ListGroup';
import { NumberedSteps } from '../../components/base/NumberedSteps';
import { formatDateTime } from '../../domain/format/dates';
import { getLteVerdict, LTE_APPEARANCES } from '../../domain/readings/lteVerdict';
import { useAlignment } from '../../hooks/useAlignment';
import { useFastPolling } from '../../hooks/useFastPolling';
import { useInterferenceTest } from '../../hooks/useInterferenceTest';
import { useJob } from '../../hooks/useJob';
import { useJobReading } from '../../hooks/useJobReading';
import { useSaveAndContinue } from '../../hooks/useSaveAndContinue';
import { saveLteVerdict } from '../../store/commissioning/alignmentStore';
import type { LteVerdict } from '../../types/alignment.types';
import type { ScreenProps } from '../../types/navigation.types';
import type { StateAppearance } from '../../types/theme.types';
import { JobTerminalRow } from '../common/JobTerminalRow';
import { WizardScreen } from '../jobs/WizardScreen';

type CheckState = LteVerdict | 'testing';

const CHECK_APPEARANCES: Record<CheckState, StateAppearance> = {
  ...LTE_APPEARANCES,
  testing: { label: 'Testing…', tone: 'action', icon: 'activity' },
};

const CHECK_MESSAGES: Record<CheckState, string> = {
  clear: 'The terminal picks up no interference from mobile networks.',
  detected: 'A mobile network is disturbing the signal. You can continue: it goes into the report.',
  notMeasured: 'Only the terminal can measure this, and it has given no verdict. You can continue.',
  testing: 'The terminal is listening for mobile networks.',
};

const REMEDIES = [
  'Tighten and seal every connector.',
  'Use screened cable, and replace any that is damaged.',
  'Earth the mount and the connection box.',
  'Move the antenna away from mobile masts and LTE routers.',
];

export function LteCheckScreen({ route }: ScreenProps<'LteCheck'>): ReactElement {
  const { installationId } = route.params;
  const job = useJob(installationId);
  const reading = useJobReading(job);
  const { lteVerdict: savedVerdict, lteCheckedAt } = useAlignment(installationId);
  const { startTest, isTesting } = useInterferenceTest(reading);
  useFastPolling();

  const liveVerdict = getLteVerdict(reading?.lteInterference ?? null);
  const hasLiveVerdict = liveVerdict !== 'notMeasured';
  const verdict = hasLiveVerdict ? liveVerdict : savedVerdict;
  const checkState = isTesting ? 'testing' : verdict;
  const { label, tone, icon } = CHECK_APPEARANCES[checkState];

  useEffect(() => {
    // Covers leaving by a step shortcut. Continue saves again, and reports a failure.
    saveLteVerdict(installationId, liveVerdict).catch(noop);
  }, [installationId, liveVerdict]);

  const continueAction = useSaveAndContinue(installationId, 'LteCheck', async () => {
    await saveLteVerdict(installationId, liveVerdict);
    return true;
  });

  return (
    <WizardScreen
      installationId={installationId}
      page="LteCheck"
      action={continueAction}
      isSingleColumn
    >
      <Card edgeTone={tone}>
        <Column gap="x2" aria-live="polite" style={styles.verdict}>
          <IconTile name={icon} tone={tone} size={64} />
          <AppText role="heading" variant="display" color={tone} isCentered>
            {label}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {CHECK_MESSAGES[checkState]}
          </AppText>
          {!hasLiveVerdict && !isTesting && lteCheckedAt !== null && (
            <AppText variant="caption" color="textSecondary">
              Measured {formatDateTime(lteCheckedAt)}
            </AppText>
          )}
        </Column>
        {startTest && (
          <Button
            label={verdict === 'notMeasured' ? 'Run the test' : 'Test again'}
            variant="secondary"
            icon="refresh-cw"
            isBusy={isTesting}
            onPress={startTest}
          />
        )}
      </Card>
      {verdict === 'detected' && (
        <Section
          title="Try in this order"
          footnote="General practice. The maker’s manual comes first."
        >
          <Card>
            <NumberedSteps steps={REMEDIES} />
          </Card>
        </Section>
      )}
      <JobTerminalRow job={job} />
    </WizardScreen>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center' },
});
