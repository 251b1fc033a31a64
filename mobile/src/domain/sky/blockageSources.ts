import type { TerminalZones } from '@boresight/shared/sector';
import {
  skySurveySchema,
  type BlockageDraft,
  type BlockageSource,
  type SkySurvey,
} from '../../types/blockage.types';
import type { Reading } from '../../types/reading.types';
import { pickBlockageValues, roundHeading } from './blockageDraft';
import { isOtherSite } from './siteDistance';
import { applyPosition, createSurveySector, isSkyUnsurveyed, UNSURVEYED_SKY } from './skySurvey';

/** Empty `zones` are no evidence of a clear sky, so the sky is then unchecked. */
export function createTerminalSource(
  zones: TerminalZones | null,
  reading: Reading,
): BlockageSource {
  const sectors = (zones?.sectors ?? []).map((sector, index) =>
    createSurveySector(`terminal-${index}`, sector),
  );
  return {
    id: 'terminal',
    kind: 'terminal',
    title: 'Connected terminal',
    recordedAt: reading.at,
    values: {
      ...UNSURVEYED_SKY,
      ...(sectors.length > 0 && { sectors, uncheckedRanges: [] }),
      ...(zones && { transmissionProhibited: zones.transmissionProhibited }),
      ...(reading.position && { position: { ...reading.position, source: 'terminal' } }),
      ...(reading.yawDeg !== null && {
        headingDeg: roundHeading(reading.yawDeg),
        headingSource: 'terminal',
      }),
    },
  };
}

/** Azimuths that already have their site's declination must not follow another site's. */
function detachFromDeclination<Sky extends SkySurvey>(sky: Sky): Sky {
  const isTrue = sky.northReference === 'true';
  return {
    ...sky,
    sectors: sky.sectors.map((sector) => (isTrue ? { ...sector, isFromCompass: false } : sector)),
    position: null,
    declinationDeg: null,
  };
}

/**
 * Values that may describe another site stay unconfirmed, and the position of another job is never
 * copied. An unsurveyed source leaves the job's sky as it is.
 */
export function loadBlockageSource(
  draft: BlockageDraft,
  { kind, title, values }: BlockageSource,
  nowMs: number,
): BlockageDraft {
  const mergedValues = pickBlockageValues({ ...draft, ...values });
  if (kind === 'thisJob') {
    return { ...mergedValues, unconfirmedOrigin: null };
  }
  if (isSkyUnsurveyed(values)) {
    return { ...mergedValues, ...skySurveySchema.parse(draft), unconfirmedOrigin: title };
  }
  const isThisSite = kind === 'survey' && !isOtherSite(draft.position, values.position);
  const position = draft.position ?? (kind === 'otherJob' ? null : values.position);
  const loadedValues = isThisSite ? mergedValues : detachFromDeclination(mergedValues);
  return {
    ...loadedValues,
    ...(position && applyPosition(loadedValues, position, nowMs)),
    unconfirmedOrigin: isThisSite ? null : title,
  };
}
