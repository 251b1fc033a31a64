import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Section } from '../../components/base/ListGroup';
import { Screen } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { ServiceTestResult } from '../../components/report/ServiceTestResult';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReportRecords, useTerminalMatch } from '../../hooks/useReport';
import {
  deleteServiceTest,
  startServiceTest,
  stopServiceTest,
} from '../../store/report/serviceTestStore';
import { requestConfirmation } from '../../store/system/dialogStore';
import type { ScreenProps } from '../../types/navigation.types';
import { TerminalMatchNotice } from './TerminalMatchNotice';

const DEFAULT_DURATION_MINUTES = 10;
const DURATION_OPTIONS = [2, 5, DEFAULT_DURATION_MINUTES, 20].map((value) => ({
  value,
  label: `${value} min`,
}));

function confirmResultLoss(confirmLabel: string): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard this result?',
    message: 'It stays in any PDF that you already generated.',
    confirmLabel,
    isDestructive: true,
  });
}

export function ServiceTestScreen({ navigation, route }: ScreenProps<'ServiceTest'>): ReactElement {
  const { installationId } = route.params;
  const { job, serviceTest: test } = useReportRecords(installationId);
  const canStart = useTerminalMatch(installationId) === 'matching';
  const [durationMinutes, setDurationMinutes] = useState(DEFAULT_DURATION_MINUTES);
  const [startTest] = useAsyncAction(async () => {
    if (!test || (await confirmResultLoss('Discard and test again'))) {
      await startServiceTest(installationId, durationMinutes * 60_000);
    }
  }, 'Could not start the test');
  const [stopTest] = useAsyncAction(
    () => stopServiceTest(installationId),
    'Could not stop the test',
  );
  const [removeTest] = useAsyncAction(async () => {
    if (await confirmResultLoss('Discard')) {
      await deleteServiceTest(installationId);
    }
  }, 'Could not remove the test');

  const durationControl = (
    <SegmentedControl
      label="Test length"
      options={DURATION_OPTIONS}
      value={durationMinutes}
      onChange={setDurationMinutes}
    />
  );
  const startAction = { icon: 'play', isDisabled: !canStart, onPress: startTest } as const;

  function getMainAction(): ButtonProps {
    if (!test) {
      return { ...startAction, label: 'Start test' };
    }
    if (test.isRunning) {
      return {
        label: 'Take photos meanwhile',
        icon: 'camera',
        onPress: () => navigation.replace('ReportPhotos', { installationId }),
      };
    }
    return { label: 'Done', onPress: navigation.goBack };
  }

  return (
    <Screen
      title="Service test"
      subtitle={job.terminalSerial ?? undefined}
      isSingleColumn
      footer={
        <>
          {test?.isRunning && (
            <Button label="Stop test" icon="square" variant="secondary" onPress={stopTest} />
          )}
          <Button {...getMainAction()} />
        </>
      }
    >
      <TerminalMatchNotice job={job} />
      {test ? (
        <ServiceTestResult test={test} />
      ) : (
        <>
          <EmptyState
            icon="activity"
            title="Show that the service holds"
            hint="Records signal, time online and handovers for the report. Keep Boresight open, and take your photos meanwhile."
          />
          <Section title="Test length">{durationControl}</Section>
        </>
      )}
      {test && !test.isRunning && (
        <>
          <Section title="New test">
            {durationControl}
            <Button {...startAction} label="Test again" variant="secondary" />
          </Section>
          <Button
            label="Remove from report"
            icon="trash-2"
            variant="destructive"
            onPress={removeTest}
          />
        </>
      )}
    </Screen>
  );
}
