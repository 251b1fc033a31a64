import { useReducer, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/base/Button';
import { Screen } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { ViewportControls } from '../../components/logs/ViewportControls';
import {
  createViewport,
  reduceViewport,
  type LogViewport,
  type ViewportAction,
} from '../../domain/logs/logViewport';
import { useLogJob } from '../../hooks/useLogJob';
import { useScrollReset } from '../../hooks/useScrollReset';
import type { LogFile } from '../../types/log.types';
import type { LogFinding, LogAnalysis } from '../../types/logAnalysis.types';
import { ChartsTab } from './ChartsTab';
import { ExportButton } from './ExportButton';
import { FindingsTab } from './FindingsTab';
import { LogDetailsSheet } from './LogDetailsSheet';
import { LogNotices } from './LogNotices';
import { SkyTab } from './SkyTab';

type Tab = 'charts' | 'findings' | 'sky';

interface LogAnalysisViewProps {
  analysis: LogAnalysis;
  name: string | undefined;
  /** Undefined for the readings that the app collected. */
  log: LogFile | undefined;
  serial: string | null;
}

export function LogAnalysisView({
  analysis,
  name,
  log,
  serial,
}: LogAnalysisViewProps): ReactElement {
  const [tab, setTab] = useState<Tab>('charts');
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const [viewport, dispatch] = useReducer(
    (state: LogViewport, action: ViewportAction) => reduceViewport(analysis, state, action),
    analysis,
    createViewport,
  );
  const logJob = useLogJob(serial);
  const [scrollRef, scrollToTop] = useScrollReset();

  function openTab(nextTab: Tab): void {
    setTab(nextTab);
    scrollToTop();
  }

  function showFinding(finding: LogFinding): void {
    dispatch({ type: 'showOccurrence', finding, occurrenceIndex: 0 });
    openTab('charts');
  }

  const openDetails = (): void => setIsDetailsOpen(true);
  const tabs = [
    { value: 'charts', label: 'Charts' },
    { value: 'findings', label: `Findings (${analysis.findings.length})` },
    { value: 'sky', label: 'Sky' },
  ] as const;

  return (
    <Screen
      title="Log analysis"
      subtitle={name}
      scrollRef={scrollRef}
      headerActions={<IconButton label="About this log" icon="info" onPress={openDetails} />}
      toolbar={<SegmentedControl label="View" options={tabs} value={tab} onChange={openTab} />}
      footer={
        tab === 'charts' && (
          <ViewportControls range={viewport.range} bounds={analysis.range} onAction={dispatch} />
        )
      }
    >
      {tab === 'charts' && (
        <>
          {!viewport.focus && (
            <LogNotices
              findings={analysis.findings}
              log={log}
              onOpenFindings={() => openTab('findings')}
              onOpenDetails={openDetails}
            />
          )}
          <ChartsTab analysis={analysis} viewport={viewport} log={log} onAction={dispatch} />
          <ExportButton table={analysis.table} range={viewport.range} />
        </>
      )}
      {tab === 'findings' && (
        <FindingsTab
          analysis={analysis}
          onShowOnCharts={showFinding}
          onShowOnSky={() => openTab('sky')}
        />
      )}
      {tab === 'sky' && <SkyTab analysis={analysis} {...logJob} />}
      {isDetailsOpen && (
        <LogDetailsSheet analysis={analysis} log={log} onClose={() => setIsDetailsOpen(false)} />
      )}
    </Screen>
  );
}
