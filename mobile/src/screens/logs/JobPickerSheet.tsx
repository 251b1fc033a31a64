import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/base/EmptyState';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { SearchField } from '../../components/base/SearchField';
import { Sheet } from '../../components/base/Sheet';
import { formatDateTime } from '../../domain/format/dates';
import { getJobTitle, searchJobs } from '../../domain/jobs/jobQueries';
import type { Installation } from '../../types/job.types';

const MAX_LISTED_JOBS = 8;

interface JobPickerSheetProps {
  jobs: readonly Installation[];
  onSelect: (installationId: string) => void;
  onClose: () => void;
}

export function JobPickerSheet({ jobs, onSelect, onClose }: JobPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const listedJobs = searchJobs(jobs, query).slice(0, MAX_LISTED_JOBS);
  return (
    <Sheet title="Choose an installation" onClose={onClose}>
      {jobs.length > MAX_LISTED_JOBS && (
        <SearchField
          label="Search installations"
          placeholder="Site, serial or ticket"
          query={query}
          onChange={setQuery}
        />
      )}
      {listedJobs.length === 0 ? (
        <EmptyState
          icon="clipboard"
          title="No installation found"
          hint={jobs.length > 0 ? 'Try another search.' : 'Start one in Installations first.'}
        />
      ) : (
        <ListGroup>
          {listedJobs.map((job) => (
            <ListRow
              key={job.id}
              label={getJobTitle(job)}
              hint={`Edited ${formatDateTime(job.updatedAt)}`}
              onPress={() => {
                onSelect(job.id);
                onClose();
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
