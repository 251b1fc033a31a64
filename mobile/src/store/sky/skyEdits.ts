import type { Sector } from '@boresight/shared/sector';
import { isEqual } from 'es-toolkit';
import {
  applyPosition,
  createSurveySector,
  mergeSweep,
  replaceSectors,
} from '../../domain/sky/skySurvey';
import { createId } from '../../services/crypto.service';
import { readPhonePosition } from '../../services/system/position.service';
import type { SitePosition, SkySurvey, SweepResult } from '../../types/blockage.types';
import type { SkyTarget } from '../../types/routes/sky.types';
import { getRecord } from '../records/recordStore';
import { getBlockageDraft, setJobPosition, updateBlockageDraft } from './blockageStore';
import { surveyStore, updateSurvey } from './surveyStore';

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

function getSkyPosition(target: SkyTarget): SitePosition | null | undefined {
  return 'surveyId' in target
    ? getRecord(surveyStore, target.surveyId)?.position
    : getBlockageDraft(target.installationId).position;
}

/** A fix can take half a minute. A position that was set in the meantime is kept. */
export async function locateSkyByPhone(target: SkyTarget): Promise<void> {
  const previousPosition = getSkyPosition(target);
  const position = await readPhonePosition();
  if (isEqual(getSkyPosition(target), previousPosition)) {
    await setSkyPosition(target, { ...position, source: 'phone' });
  }
}

export function declareUncheckedSkyClear(target: SkyTarget): Promise<void> {
  return updateSky(target, () => ({ uncheckedRanges: [] }));
}

export function applySweep(target: SkyTarget, sweep: SweepResult): Promise<void> {
  return updateSky(target, (sky) => mergeSweep(sky, sweep, createId));
}

export function addTrueNorthSector(target: SkyTarget, sector: Sector): Promise<void> {
  return updateSky(target, (sky) =>
    replaceSectors(sky, [...sky.sectors, createSurveySector(createId(), sector)]),
  );
}
