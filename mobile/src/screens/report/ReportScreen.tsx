import { noop } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, type ButtonProps } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { Panes } from '../../components/base/Panes';
import { isLatestRevisionCurrent } from '../../domain/report/revisionStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReportRecords } from '../../hooks/useReport';
import { useReportForm } from '../../hooks/useReportForm';
import { useScrollReset } from '../../hooks/useScrollReset';
import { playSuccessHaptic } from '../../services/system/haptics.service';
import { generateReport } from '../../store/report/reportGeneration';
import { saveReportText } from '../../store/report/reportStore';
import { stopServiceTest } from '../../store/report/serviceTestStore';
import { refreshTerminalSnapshot } from '../../store/report/terminalSnapshotStore';
import { requestConfirmation } from '../../store/system/dialogStore';
import { pollNow, selectLiveReading, useLinkStore } from '../../store/terminal/linkStore';
import type { ScreenProps } from '../../types/navigation.types';
import { WizardScreen } from '../jobs/WizardScreen';
import { AutosaveBanner } from './AutosaveBanner';
import { EarlierRevisions, LatestRevisionCard } from './IssuedRevisions';
import { OutcomeBanner } from './OutcomeBanner';
import { PaperSizeControl } from './PaperSizeControl';
import { ReportChecklist } from './ReportChecklist';
import { SiteFields } from './SiteFields';
import { SnapshotCard } from './SnapshotCard';

const STOP_TEST_CONFIRMATION = {
  title: 'Stop the service test?',
  message: 'It is still running. The PDF will show the part that is recorded so far.',
  confirmLabel: 'Stop and generate',
  cancelLabel: 'Keep testing',
};

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { installationId } = route.params;
  const records = useReportRecords(installationId);
  const { form, autosave } = useReportForm(installationId);
  const { isValid } = form.formState;
  const hasLiveReading = useLinkStore((state) => selectLiveReading(state) !== null);
  const [scrollRef, scrollToTop] = useScrollReset();
  const revision = records.report.revisions.at(-1);
  const isCurrent = isLatestRevisionCurrent(records) && autosave.failureMessage === null;

  useEffect(pollNow, []);
  useEffect(() => {
    if (hasLiveReading) {
      // Generating refreshes the snapshot again, and reports a failure then.
      refreshTerminalSnapshot(installationId).catch(noop);
    }
  }, [hasLiveReading, installationId]);

  const [generatePdf, isGenerating] = useAsyncAction(async () => {
    Keyboard.dismiss();
    if (records.serviceTest?.isRunning && !(await requestConfirmation(STOP_TEST_CONFIRMATION))) {
      return;
    }
    autosave.flushSave();
    await saveReportText(installationId, form.getValues());
    await stopServiceTest(installationId);
    await generateReport(installationId);
    playSuccessHaptic();
    scrollToTop();
  }, 'Could not generate the PDF');

  const action: ButtonProps =
    revision && isCurrent && !isGenerating
      ? { label: 'Done', icon: 'check', onPress: navigation.goBack }
      : {
          label: 'Generate PDF',
          icon: 'file-text',
          isBusy: isGenerating,
          isDisabled: !isValid,
          onPress: generatePdf,
        };

  return (
    <WizardScreen
      installationId={installationId}
      page="Report"
      action={action}
      scrollRef={scrollRef}
    >
      <Panes>
        <>
          {revision && (
            <LatestRevisionCard job={records.job} revision={revision} isCurrent={isCurrent} />
          )}
          <OutcomeBanner records={records} />
          <AutosaveBanner autosave={autosave} />
          <SiteFields control={form.control} />
        </>
        <>
          <ReportChecklist records={records} onEditTicket={() => form.setFocus('ticketNo')} />
          <FormField control={form.control} name="notes" label="Notes" multiline />
          <SnapshotCard records={records} />
          <PaperSizeControl installationId={installationId} />
          {isCurrent && (
            <Button
              label="Generate a new revision"
              icon="refresh-cw"
              variant="secondary"
              onPress={generatePdf}
            />
          )}
          <EarlierRevisions job={records.job} revisions={records.report.revisions.slice(0, -1)} />
        </>
      </Panes>
    </WizardScreen>
  );
}
