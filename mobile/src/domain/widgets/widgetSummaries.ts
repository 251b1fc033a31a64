import type { Tone } from '../../types/theme.types';
import type { WidgetId, WidgetInputs, WidgetSummary } from '../../types/widget.types';
import { drawDisc } from '../drawing/shapes';
import { formatBearing } from '../format/coordinates';
import {
  formatCelsius,
  formatDecibels,
  formatDegrees,
  formatPercent,
  UNKNOWN_VALUE,
} from '../format/units';
import { drawBubbleLevel } from '../gauges/bubbleLevel';
import { drawCompassDial } from '../gauges/compassDial';
import type { Dial } from '../gauges/dial';
import { drawElevationGauge } from '../gauges/elevationGauge';
import { convertToGrayscale } from '../gauges/grayscale';
import { drawNorthNeedle } from '../gauges/northNeedle';
import { drawSinrTrend } from '../gauges/sinrTrend';
import { drawStageRing } from '../gauges/stageRing';
import { drawTemperatureGauge } from '../gauges/temperatureGauge';
import { calculateOnlinePct } from '../readings/historyPoints';
import { getLevelAppearance } from '../readings/levelGuidance';
import { findWorstAttitude } from '../readings/levelRule';
import { getServiceAppearance, OFFLINE_REASON_TEXTS } from '../readings/offlineReasons';
import { MIN_FLAT_PANEL_SINR_DB } from '../readings/onlineRule';
import { listServiceStages } from '../readings/serviceStages';
import { getTemperatureBand, TEMPERATURE_APPEARANCES } from '../readings/temperatureBands';
import { NORTH_CALIBRATION_STATES, NOT_REPORTED_APPEARANCE } from '../readings/terminalLabels';
import { FULL_CIRCLE } from '../sky/azimuthRanges';
import { drawSkyDisc, type ChartSky, type SkyOverlay } from '../sky/skyChart';

interface CaptionState {
  label: string;
  tone: Tone;
}

type Summarizer = (
  inputs: WidgetInputs,
  dial: Dial,
) => Pick<WidgetSummary, 'value' | 'drawing'> & { state: CaptionState };

const UNCHECKED_SKY: ChartSky = {
  sectors: [],
  uncheckedRanges: [FULL_CIRCLE],
};

function getSinrState(sinrDb: number | null): CaptionState {
  if (sinrDb === null) {
    return NOT_REPORTED_APPEARANCE;
  }
  return sinrDb < MIN_FLAT_PANEL_SINR_DB
    ? { label: 'Weak signal', tone: 'caution' }
    : { label: 'Usable signal', tone: 'good' };
}

function getObstructionState({ reading, blockage }: WidgetInputs): CaptionState {
  if (reading.blockageDetected) {
    return { label: 'Blocked now', tone: 'fault' };
  }
  if (!blockage) {
    return { label: 'Not scanned yet', tone: 'neutral' };
  }
  const label = blockage.uncheckedRanges.length > 0 ? 'Partly unchecked' : 'Of the sky blocked';
  return { label, tone: 'action' };
}

function getServiceState({ offlineReason, recentPoints }: WidgetInputs): CaptionState {
  const { tone } = getServiceAppearance(offlineReason);
  if (offlineReason) {
    return { label: OFFLINE_REASON_TEXTS[offlineReason].title, tone };
  }
  const onlinePct = calculateOnlinePct(recentPoints);
  return { label: onlinePct === null ? 'Registered' : `${onlinePct}% of readings`, tone };
}

const SUMMARIZERS: Record<WidgetId, Summarizer> = {
  sinr({ reading, recentPoints }) {
    const earlierPoints = recentPoints.filter(({ at }) => at < reading.at);
    return {
      value: formatDecibels(reading.sinrDb),
      state: getSinrState(reading.sinrDb),
      drawing: drawSinrTrend([...earlierPoints, reading].map(({ sinrDb }) => sinrDb)),
    };
  },
  tilt({ reading, levelTarget }, dial) {
    const attitude = findWorstAttitude(reading.antennas, levelTarget);
    return {
      value: formatDegrees(attitude?.tiltDeg ?? null),
      state: attitude ? getLevelAppearance(attitude, levelTarget) : NOT_REPORTED_APPEARANCE,
      drawing: drawBubbleLevel(attitude, levelTarget, dial),
    };
  },
  obstructions(inputs) {
    const { azimuthDeg, elevationDeg } = inputs.reading;
    const style = { fill: 'text', stroke: 'card', strokeWidth: 3 } as const;
    const drawSatellite: SkyOverlay = (projection) =>
      azimuthDeg === null || elevationDeg === null
        ? []
        : [drawDisc(projection.getPoint(azimuthDeg, elevationDeg), 8, style)];
    return {
      value: formatPercent(inputs.blockage?.blockedPct ?? null),
      state: getObstructionState(inputs),
      drawing: drawSkyDisc(inputs.blockage ?? UNCHECKED_SKY, drawSatellite),
    };
  },
  trueNorth: ({ reading: { northCalibration, northOffsetDeg } }, dial) => ({
    value: formatDegrees(northOffsetDeg),
    state: northCalibration ? NORTH_CALIBRATION_STATES[northCalibration] : NOT_REPORTED_APPEARANCE,
    drawing: drawNorthNeedle(northOffsetDeg, dial),
  }),
  angle: ({ reading: { azimuthDeg, elevationDeg } }, dial) => ({
    value: formatDegrees(elevationDeg),
    state:
      azimuthDeg === null
        ? NOT_REPORTED_APPEARANCE
        : { label: `Azimuth ${formatBearing(azimuthDeg, 0)}`, tone: 'action' },
    drawing: drawElevationGauge(elevationDeg, dial),
  }),
  heading: ({ reading: { yawDeg } }, dial) => ({
    value: formatBearing(yawDeg),
    state: yawDeg === null ? NOT_REPORTED_APPEARANCE : { label: 'From true north', tone: 'action' },
    drawing: drawCompassDial({ headingDeg: yawDeg }, dial),
  }),
  temperature: ({ reading: { temperatureC } }, dial) => ({
    value: formatCelsius(temperatureC),
    state: TEMPERATURE_APPEARANCES[getTemperatureBand(temperatureC)],
    drawing: drawTemperatureGauge(temperatureC, dial),
  }),
  service(inputs, dial) {
    const isUnknown = inputs.offlineReason === 'serviceNotReported';
    const stageTones = listServiceStages(inputs.reading).map(({ tone }) => tone);
    return {
      value: isUnknown ? UNKNOWN_VALUE : getServiceAppearance(inputs.offlineReason).label,
      state: getServiceState(inputs),
      drawing: drawStageRing(stageTones, dial),
    };
  },
};

/** With a `staleAge` the summary is gray, and shows that age in place of its state. */
export function summarizeWidget(
  widgetId: WidgetId,
  inputs: WidgetInputs,
  staleAge: string | null,
  dial: Dial,
): WidgetSummary {
  const { value, state, drawing } = SUMMARIZERS[widgetId](inputs, dial);
  return staleAge === null
    ? { value, caption: state.label, tone: state.tone, drawing }
    : { value, caption: staleAge, tone: 'neutral', drawing: convertToGrayscale(drawing) };
}
