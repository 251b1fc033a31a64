import { useMemo, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/base/Button';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import { JobCard } from '../../components/jobs/JobCard';
import { findJobInProgress } from '../../domain/jobs/jobQueries';
import { useJobLauncher } from '../../hooks/useJobLauncher';
import { useFocusedRecordList } from '../../hooks/useRecords';
import { jobStore } from '../../store/jobs/jobStore';
import { useLinkStore } from '../../store/terminal/linkStore';
import type { ScreenProps } from '../../types/navigation.types';
import { EphemerisRow } from '../common/EphemerisRow';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';
import { UploadsRow } from '../common/UploadsRow';
import { UnreadableRecordsBanner } from '../jobs/UnreadableRecordsBanner';
import { MigrationNotice } from './MigrationNotice';
import { NoTerminalCard } from './NoTerminalCard';
import { TerminalDetailLinks } from './TerminalDetailLinks';
import { TerminalStatusCard } from './TerminalStatusCard';
import { WidgetGrid } from './WidgetGrid';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const identity = useLinkStore((state) => state.identity);
  const jobs = useFocusedRecordList(jobStore);
  const jobInProgress = useMemo(() => findJobInProgress(jobs), [jobs]);
  const { openJob, startJob, isStarting } = useJobLauncher();
  const newJobAction = { label: 'New installation', icon: 'plus', onPress: startJob } as const;

  return (
    <Screen
      title="Boresight"
      headerActions={
        <>
          {identity && (
            <IconButton
              label="Edit widgets"
              icon="sliders"
              onPress={() => navigation.navigate('EditWidgets')}
            />
          )}
          <IconButton
            label="Settings"
            icon="settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={!jobInProgress && <Button {...newJobAction} isBusy={isStarting} />}
    >
      <MigrationNotice />
      <UnreadableRecordsBanner />
      <SessionExpiredBanner />
      <Panes>
        {identity ? <TerminalStatusCard identity={identity} /> : <NoTerminalCard />}
        {jobInProgress && (
          <JobCard
            job={jobInProgress}
            overline="Job in progress"
            onOpen={() => openJob(jobInProgress)}
          />
        )}
      </Panes>
      {identity && <WidgetGrid />}
      <Panes>
        {identity && <TerminalDetailLinks />}
        <ListGroup title="Work">
          {jobInProgress && <ListRow {...newJobAction} />}
          <ListRow
            icon="camera"
            label="Sky surveys"
            hint="Compare spots before you drill"
            onPress={() => navigation.navigate('Surveys')}
          />
          <EphemerisRow />
          <UploadsRow />
        </ListGroup>
      </Panes>
    </Screen>
  );
}
