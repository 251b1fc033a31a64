import type { WarrantyFields } from '@boresight/shared/cloudApi';
import { compact, difference } from 'es-toolkit';
import { toCalendarDate } from '../../domain/warranty/typedDate';
import { getCommissioningRun } from '../commissioning/commissioningStore';
import { jobStore } from '../jobs/jobStore';
import { getRecord, listRecords } from '../records/recordStore';
import { warrantyStore } from './warrantyStore';

interface WarrantyDraft {
  fields: WarrantyFields;
  /** The other antenna of a pair, when it has no warranty either. */
  secondSerial?: string;
  /** True when every serial of the job has a warranty. */
  isJobRegistered?: boolean;
}

/** The form's initial values. The records of `installationId` must be loaded. */
export function createWarrantyDraft(installationId: string | null): WarrantyDraft {
  const job = installationId === null ? undefined : getRecord(jobStore, installationId);
  const commissionedAt = job && getCommissioningRun(job.id)?.finishedAt;
  const installDate = toCalendarDate(commissionedAt ?? Date.now());
  if (!job) {
    return { fields: { serial: '', installDate, site: '', company: '' } };
  }

  const warranties = listRecords(warrantyStore).filter((item) => item.installationId === job.id);
  const [serial, secondSerial] = difference(
    compact([job.terminalSerial, job.secondSerial]),
    warranties.map((warranty) => warranty.changedSerial ?? warranty.serial),
  );
  const company = warranties[0]?.company ?? '';
  return {
    fields: { serial: serial ?? '', installDate, site: job.siteName, company },
    secondSerial,
    isJobRegistered: serial === undefined && warranties.length > 0,
  };
}
