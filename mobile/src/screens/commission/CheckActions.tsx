import type { ReactNode } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { ProgressBar } from '../../components/base/ProgressBar';
import { WIZARD_PAGES } from '../../constants/wizard';
import { CHECK_TIMEOUTS_MS } from '../../domain/commissioning/commissioningRun';
import type { CheckResult } from '../../types/commissioning.types';
import type { WizardPage } from '../../types/job.types';
import { TerminalPageButton } from '../common/TerminalPageButton';

/** Help is offered long before a 15-minute allowance runs out. */
const TROUBLESHOOT_AFTER_MS = 30_000;

function formatTimerValue(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface CheckActionsProps {
  check: CheckResult;
  correctionPage: WizardPage | undefined;
  waitedMs: number;
  onOpenPage: (page: WizardPage) => void;
  onTroubleshoot: () => void;
}

/** What the installer can see and do about the run's current check. */
export function CheckActions({
  check,
  correctionPage: page,
  waitedMs,
  onOpenPage,
  onTroubleshoot,
}: CheckActionsProps): ReactNode {
  const timeoutMs = CHECK_TIMEOUTS_MS[check.id];
  const correctionButton = page && (
    <Button
      label={WIZARD_PAGES[page].title}
      variant="secondary"
      icon={WIZARD_PAGES[page].icon}
      onPress={() => onOpenPage(page)}
    />
  );
  const troubleshootButton = (
    <Button label="Troubleshoot" variant="secondary" icon="life-buoy" onPress={onTroubleshoot} />
  );

  if (check.status === 'needsConfirmation') {
    return check.id === 'level' ? correctionButton : <TerminalPageButton />;
  }
  if (check.status === 'failed') {
    return (
      <>
        {correctionButton}
        {troubleshootButton}
      </>
    );
  }
  if (timeoutMs === undefined) {
    return null;
  }
  return (
    <>
      <ProgressBar label="Time used" fraction={waitedMs / timeoutMs} />
      <AppText variant="caption" color="textSecondary">
        {`Waited ${formatTimerValue(waitedMs)} of up to ${formatTimerValue(timeoutMs)}. Keep this page open.`}
      </AppText>
      {waitedMs >= TROUBLESHOOT_AFTER_MS && troubleshootButton}
    </>
  );
}
