import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { TextField } from '../../components/base/TextField';
import { JobCard } from '../../components/jobs/JobCard';
import { getJobTitle, searchJobs } from '../../domain/jobs/jobQueries';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useJobLauncher } from '../../hooks/useJobLauncher';
import { useRecordList } from '../../hooks/useRecords';
import { requestConfirmation, showToast } from '../../store/dialogStore';
import { deleteJob } from '../../store/jobDeletion';
import { jobStore } from '../../store/jobStore';
import { SPACE } from '../../theme';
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
  const jobs = useRecordList(jobStore);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingJobs = useMemo(() => searchJobs(jobs, deferredQuery), [jobs, deferredQuery]);
  const hasJobs = jobs.length > 0;

  const { openJob, startJob, isStarting } = useJobLauncher();
  const [removeJob] = useAsyncAction(confirmAndDeleteJob, 'Could not delete the installation');

  return (
    <Screen
      title="Installations"
      isScrollable={false}
      toolbar={
        hasJobs && (
          <TextField
            label="Search installations"
            isLabelHidden
            placeholder="Search site, serial or ticket"
            inputMode="search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <Button label="New installation" icon="plus" isBusy={isStarting} onPress={startJob} />
      }
    >
      <FlashList
        data={matchingJobs}
        keyExtractor={(job) => job.id}
        keyboardShouldPersistTaps="handled"
        // The latest job is inserted at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: job }) => (
          <View style={styles.item}>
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
          </View>
        )}
        ListEmptyComponent={
          <View style={styles.empty}>
            {hasJobs ? (
              <EmptyState
                icon="search"
                title="No match"
                hint="Try part of a site name, a serial or a ticket number."
                action={{
                  label: 'Clear search',
                  variant: 'secondary',
                  onPress: () => setQuery(''),
                }}
              />
            ) : (
              <EmptyState
                icon="clipboard"
                title="No installations yet"
                hint="Start one below. It is saved on this phone as you go, with or without internet."
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACE.x1, paddingBottom: SPACE.x2 },
  empty: { paddingTop: 96 },
});
