import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { isJobCommissioned } from '../../domain/jobs/jobStateMachine';
import { describeOutcome } from '../../domain/report/reportOutcome';
import { useWizardNavigation } from '../../hooks/useWizardNavigation';
import type { ReportRecords } from '../../types/reportContent.types';

export function OutcomeBanner({ records }: { records: ReportRecords }): ReactElement | null {
  const { openPage } = useWizardNavigation(records.job.id, 'Report');
  if (isJobCommissioned(records.job)) {
    return null;
  }
  return (
    <Banner
      tone="caution"
      title="The PDF will say “Not commissioned”"
      message={describeOutcome(records).join(' ')}
      action={{ label: 'Back to commissioning', onPress: () => openPage('Commissioning') }}
    />
  );
}
