import type { AzimuthRange, SkySurvey } from '../../types/blockage.types';
import type { StateAppearance } from '../../types/theme.types';
import { calculateBlockedPct } from './blockedArea';
import { forecastSky, type Forecast } from './forecast';
import { isSkyUnsurveyed } from './skySurvey';

export interface Verdict extends StateAppearance {
  advice: string;
}

/** Exclusive upper limits of `timeBlockedPct`. They are ours, not an operator's or a maker's. */
const VERDICT_LIMITS_PCT = { good: 0.1, fair: 2 } as const;

/** The ideal constellation departs further from the real one beyond this latitude. */
const MAX_VALIDATED_LATITUDE_DEG = 70;

const VERDICTS = {
  unsurveyed: {
    label: 'Not surveyed',
    tone: 'neutral',
    icon: 'help-circle',
    advice: 'Nothing is known about this sky yet.',
  },
  unlocated: {
    label: 'No forecast',
    tone: 'neutral',
    icon: 'map-pin',
    advice: 'The forecast needs the site position.',
  },
  good: {
    label: 'Good spot',
    tone: 'good',
    icon: 'check-circle',
    advice: 'The satellites in use stay in view.',
  },
  incomplete: {
    label: 'Unchecked sky',
    tone: 'neutral',
    icon: 'help-circle',
    advice: 'Some sky is unchecked, so the real loss may be higher.',
  },
  fair: {
    label: 'Fair spot',
    tone: 'caution',
    icon: 'alert-triangle',
    advice: 'Browsing will work. Calls will drop at times.',
  },
  poor: {
    label: 'Poor spot',
    tone: 'fault',
    icon: 'alert-octagon',
    advice: 'Expect outages. Move or raise the mount.',
  },
} satisfies Record<string, Verdict>;

/** Unchecked sky can only add to the loss, so it withholds every verdict except the worst. */
export function getVerdict(
  { timeBlockedPct }: Pick<Forecast, 'timeBlockedPct'>,
  uncheckedRanges: readonly AzimuthRange[],
): Verdict {
  if (timeBlockedPct >= VERDICT_LIMITS_PCT.fair) {
    return VERDICTS.poor;
  }
  if (uncheckedRanges.length > 0) {
    return VERDICTS.incomplete;
  }
  return timeBlockedPct >= VERDICT_LIMITS_PCT.good ? VERDICTS.fair : VERDICTS.good;
}

/** Accompanies a forecast wherever it is shown or printed. */
export function getForecastNote(latitudeDeg: number): string {
  const { good, fair } = VERDICT_LIMITS_PCT;
  const note = `An estimate for a OneWeb-type constellation. The limits are Boresight’s own: good under ${good}% of the time, fair under ${fair}%.`;
  return Math.abs(latitudeDeg) > MAX_VALIDATED_LATITUDE_DEG
    ? `${note} Beyond ${MAX_VALIDATED_LATITUDE_DEG}° of latitude it can be off by several points.`
    : note;
}

export interface SkyAssessment {
  /** Null while the sky is unsurveyed. */
  blockedPct: number | null;
  /** Null while the sky is unsurveyed or has no position. */
  forecast: Forecast | null;
  verdict: Verdict;
}

export function assessSky(sky: SkySurvey): SkyAssessment {
  if (isSkyUnsurveyed(sky)) {
    return { blockedPct: null, forecast: null, verdict: VERDICTS.unsurveyed };
  }
  const forecast = forecastSky(sky);
  const verdict = forecast ? getVerdict(forecast, sky.uncheckedRanges) : VERDICTS.unlocated;
  return { blockedPct: calculateBlockedPct(sky.sectors, sky.minElevationDeg), forecast, verdict };
}
