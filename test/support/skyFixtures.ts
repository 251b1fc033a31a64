import { createBlockageDraft, pickBlockageValues } from '../../mobile/src/domain/sky/blockageDraft';
import { calculateBlockedPct } from '../../mobile/src/domain/sky/blockedArea';
import { createSurveySector } from '../../mobile/src/domain/sky/skySurvey';

export function buildSector(azStartDeg, azEndDeg, elMaxDeg, overrides = {}) {
  const id = `sector-${azStartDeg}-${azEndDeg}`;
  return { ...createSurveySector(id, { azStartDeg, azEndDeg, elMaxDeg }), ...overrides };
}

/** A saved, clear sky with no position and no measured heading. */
export function buildBlockageConfig(overrides = {}) {
  const values = {
    ...pickBlockageValues(createBlockageDraft(undefined)),
    uncheckedRanges: [],
    ...overrides,
  };
  return {
    id: 'blockage-1',
    installationId: 'job-1',
    blockedPct: calculateBlockedPct(values.sectors, values.minElevationDeg),
    savedAt: Date.UTC(2026, 6, 13),
    ...values,
  };
}
