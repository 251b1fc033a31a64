import { orderBy } from 'es-toolkit';
import { getJobTitle } from '../../domain/jobs/jobQueries';
import { isDraftSaved } from '../../domain/sky/blockageDraft';
import { loadBlockageSource } from '../../domain/sky/blockageSources';
import { isSkyUnsurveyed } from '../../domain/sky/skySurvey';
import type { BlockageSource, SurveySector } from '../../types/blockage.types';
import type { Installation } from '../../types/job.types';
import { jobStore } from '../jobs/jobStore';
import { readMedia } from '../media/mediaQueueStore';
import { loadRecords } from '../records/recordSession';
import { getRecord, listRecords } from '../records/recordStore';
import { blockageStore, getBlockageDraft, updateBlockageDraft } from './blockageStore';
import { saveSectorPhoto } from './sectorPhotos';
import { surveyStore } from './surveyStore';

async function listJobSources(job: Installation): Promise<BlockageSource[]> {
  const serialJobs = listRecords(jobStore).filter(
    ({ terminalSerial }) => terminalSerial === job.terminalSerial,
  );
  await loadRecords(
    blockageStore,
    serialJobs.map(({ id }) => id),
  );
  return serialJobs.flatMap((serialJob): BlockageSource[] => {
    const config = getRecord(blockageStore, serialJob.id);
    const isThisJob = serialJob.id === job.id;
    if (!config || (isThisJob && isDraftSaved(getBlockageDraft(job.id), config))) {
      return [];
    }
    return [
      {
        id: config.id,
        kind: isThisJob ? 'thisJob' : 'otherJob',
        title: getJobTitle(serialJob),
        recordedAt: config.savedAt,
        values: config,
      },
    ];
  });
}

/** The saved values of every job with this serial, and every survey, newest first. */
export async function listSavedSources(job: Installation): Promise<BlockageSource[]> {
  const surveySources = listRecords(surveyStore)
    .filter((survey) => !isSkyUnsurveyed(survey))
    .map((survey): BlockageSource => ({
      id: survey.id,
      kind: 'survey',
      title: survey.name,
      recordedAt: survey.createdAt,
      values: survey,
    }));
  return orderBy([...(await listJobSources(job)), ...surveySources], ['recordedAt'], ['desc']);
}

/** The job gets its own copy, so that deleting the source leaves its photo in place. */
async function copySectorPhoto(sector: SurveySector): Promise<SurveySector> {
  const bytes = sector.photoKey === null ? null : await readMedia(sector.photoKey);
  return { ...sector, photoKey: bytes && (await saveSectorPhoto(bytes)) };
}

export async function loadSourceIntoJob(
  installationId: string,
  source: BlockageSource,
): Promise<void> {
  const sectors =
    source.kind === 'thisJob'
      ? source.values.sectors
      : await Promise.all(source.values.sectors.map(copySectorPhoto));
  const copiedSource = { ...source, values: { ...source.values, sectors } };
  await updateBlockageDraft(installationId, (draft) =>
    loadBlockageSource(draft, copiedSource, Date.now()),
  );
}
