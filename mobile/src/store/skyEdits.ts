import type { Sector } from '@boresight/shared/sector';
import {
  applyPosition,
  createSurveySector,
  mergeSweep,
  replaceSectors,
} from '../domain/sky/skySurvey';
import { createId } from '../services/crypto.service';
import type { SitePosition, SkySurvey, SweepResult } from '../types/blockage.types';
import type { SkyTarget } from '../types/routes/sky.types';
import { setJobPosition, updateBlockageDraft } from './blockageStore';
import { updateSurvey } from './surveyStore';

/** Writes to a job's draft or to a stand-alone survey. `getChanges` receives the latest sky. */
export function updateSky(
  target: SkyTarget,
  getChanges: (sky: SkySurvey) => Partial<SkySurvey>,
): Promise<void> {
  return 'surveyId' in target
    ? updateSurvey(target.surveyId, getChanges)
    : updateBlockageDraft(target.installationId, getChanges);
}

export function setSkyPosition(target: SkyTarget, position: SitePosition): Promise<void> {
  return 'surveyId' in target
    ? updateSky(target, (sky) => applyPosition(sky, position, Date.now()))
    : setJobPosition(target.installationId, position);
}

export function applySweep(target: SkyTarget, sweep: SweepResult): Promise<void> {
  return updateSky(target, (sky) => mergeSweep(sky, sweep, createId));
}

export function addTrueNorthSector(target: SkyTarget, sector: Sector): Promise<void> {
  return updateSky(target, (sky) =>
    replaceSectors(sky, [...sky.sectors, createSurveySector(createId(), sector)]),
  );
}
