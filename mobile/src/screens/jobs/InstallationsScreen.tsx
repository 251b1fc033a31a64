import { useMemo, useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/base/Button';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { SearchField } from '../../components/base/SearchField';
import { JobCard } from '../../components/jobs/JobCard';
import { getJobTitle, searchJobs } from '../../domain/jobs/jobQueries';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useJobLauncher } from '../../hooks/useJobLauncher';
import { useFocusedRecordList } from '../../hooks/useRecords';
import { deleteJob } from '../../store/jobs/jobDeletion';
import { jobStore } from '../../store/jobs/jobStore';
import { requestConfirmation, showToast } from '../../store/system/dialogStore';
import type { Installation } from '../../types/job.types';

async function confirmAndDeleteJob(job: Installation): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Delete this installation?',
    message: `${getJobTitle(job)} goes from this phone, with its zones, photos and reports, even one that is waiting to upload. This cannot be undone.`,
    confirmLabel: 'Delete installation',
    isDestructive: true,
  });
  if (isConfirmed) {
    await deleteJob(job.id);
    showToast('Installation deleted');
  }
}

export function InstallationsScreen(): ReactElement {
  const jobs = useFocusedRecordList(jobStore);
  const [query, setQuery] = useState('');
  const matchingJobs = useMemo(() => searchJobs(jobs, query), [jobs, query]);
  const hasJobs = jobs.length > 0;
  const { openJob, startJob, isStarting } = useJobLauncher();
  const [removeJob] = useAsyncAction(confirmAndDeleteJob, 'Could not delete the installation');

  return (
    <Screen
      title="Installations"
      isScrollable={false}
      toolbar={
        hasJobs && (
          <SearchField
            label="Search installations"
            placeholder="Site, serial or ticket"
            query={query}
            onChange={setQuery}
          />
        )
      }
      footer={
        <Button label="New installation" icon="plus" isBusy={isStarting} onPress={startJob} />
      }
    >
      <CardList
        items={matchingJobs}
        renderCard={(job) => (
          <JobCard
            job={job}
            onOpen={() => openJob(job)}
            footerAction={
              <IconButton
                label={`Delete ${getJobTitle(job)}`}
                icon="trash-2"
                color="textSecondary"
                onPress={() => removeJob(job)}
              />
            }
          />
        )}
        emptyState={
          hasJobs ? (
            <EmptyState
              icon="search"
              title="No match"
              hint="Try part of a site name, a serial or a ticket number."
              action={{ label: 'Show all', variant: 'secondary', onPress: () => setQuery('') }}
            />
          ) : (
            <EmptyState
              icon="clipboard"
              title="No installations yet"
              hint="Start one below. It is saved on this phone as you go, with or without internet."
            />
          )
        }
      />
    </Screen>
  );
}
