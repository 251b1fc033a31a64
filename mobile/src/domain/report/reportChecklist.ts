import { PHOTO_SUBJECTS } from '../../constants/photoSubjects';
import { MAX_PHOTO_COUNT, signerSchema, type Signer } from '../../types/report.types';
import type { ReportRecords } from '../../types/reportContent.types';
import type { IconName } from '../../types/theme.types';
import { formatDateTime } from '../format/dates';
import { formatMinutesAndSeconds } from '../format/durations';
import { getReportLteVerdict } from './reportOutcome';
import { listMissingSubjects, listPhotos } from './reportPhotos';
import { getValidSignature, SIGNER_LABELS } from './signatures';

const NAMED_SUBJECT_COUNT = 3;

export interface ChecklistItem {
  id: 'photos' | 'serviceTest' | Signer | 'ticketNo' | 'profile' | 'mount' | 'lte';
  label: string;
  hint?: string;
  icon: IconName;
  isComplete: boolean;
}

function createPhotoItem({ report }: ReportRecords): ChecklistItem {
  const photos = listPhotos(report);
  const isComplete = photos.length >= MAX_PHOTO_COUNT;
  const labels = listMissingSubjects(photos).map((subject) =>
    PHOTO_SUBJECTS[subject].label.toLowerCase(),
  );
  const unnamedCount = labels.length - NAMED_SUBJECT_COUNT;
  const missingText =
    labels.slice(0, NAMED_SUBJECT_COUNT).join(', ') +
    (unnamedCount > 0 ? ` and ${unnamedCount} more` : '');
  const countText = `${photos.length} of ${MAX_PHOTO_COUNT}`;
  const hint = isComplete ? countText : `${countText}. Missing: ${missingText}`;
  return { id: 'photos', label: 'Photos', icon: 'camera', hint, isComplete };
}

function createServiceTestItem({ serviceTest: test }: ReportRecords): ChecklistItem {
  const item = { id: 'serviceTest', label: 'Service test', icon: 'activity' } as const;
  if (!test || test.isRunning) {
    return {
      ...item,
      hint: test ? 'Running' : 'Runs while you take the photos',
      isComplete: false,
    };
  }
  const duration = formatMinutesAndSeconds(test.recordedUntil - test.startedAt);
  const isComplete = test.samples.length > 0;
  return { ...item, hint: isComplete ? `Ran for ${duration}` : 'No readings arrived', isComplete };
}

function createSignatureItem(records: ReportRecords, signer: Signer): ChecklistItem {
  const signature = getValidSignature(records, signer);
  const item = { id: signer, label: `${SIGNER_LABELS[signer]} signature`, icon: 'edit-3' } as const;
  if (signature) {
    return { ...item, hint: `Signed ${formatDateTime(signature.signedAt)}`, isComplete: true };
  }
  const hint = records.signatures?.[signer] && 'The job changed after it was signed';
  return { ...item, hint, isComplete: false };
}

/** Details that are entered elsewhere, and so are listed only while they are missing. */
function listMissingDetails(records: ReportRecords): ChecklistItem[] {
  const { job, report, installer, alignment } = records;
  const items: ChecklistItem[] = [
    {
      id: 'ticketNo',
      label: 'Add the ticket number',
      icon: 'hash',
      isComplete: report.ticketNo.trim() !== '',
    },
    { id: 'profile', label: 'Add your name', icon: 'user', isComplete: installer.name !== '' },
    {
      id: 'mount',
      label: 'Choose the mount type',
      icon: 'tool',
      isComplete: job.mountType !== null,
    },
    {
      id: 'lte',
      label: 'Check for LTE interference',
      icon: 'radio',
      isComplete: getReportLteVerdict(records) !== 'notMeasured' || alignment.lteCheckedAt !== null,
    },
  ];
  return items.filter(({ isComplete }) => !isComplete);
}

/** Advice only: no item blocks the PDF. */
export function listChecklistItems(records: ReportRecords): ChecklistItem[] {
  return [
    createPhotoItem(records),
    createServiceTestItem(records),
    ...signerSchema.options.map((signer) => createSignatureItem(records, signer)),
    ...listMissingDetails(records),
  ];
}
