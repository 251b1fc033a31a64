import { clamp } from 'es-toolkit';
import type { Drawing, Shape } from '../../types/drawing.types';
import { getPointAtBearing } from '../angles';
import { drawDisc } from '../drawing/shapes';
import { formatCelsius } from '../format/units';
import { WARNING_TEMPERATURE_RANGE_C as WARNING_RANGE_C } from '../readings/temperatureBands';
import { createDialDrawing, drawArc, drawDialLabel, drawRadialLine, type Dial } from './dial';

const SCALE_RANGE_C = { min: 0, max: 90 };
const SCALE_SWEEP_DEG = 270;
const BAND_GAP_DEG = 8;

const BANDS = [
  { startC: SCALE_RANGE_C.min, endC: WARNING_RANGE_C.min, stroke: 'good' },
  { startC: WARNING_RANGE_C.min, endC: WARNING_RANGE_C.max, stroke: 'caution' },
  { startC: WARNING_RANGE_C.max, endC: SCALE_RANGE_C.max, stroke: 'fault' },
] as const;

function getBearingDeg(temperatureC: number): number {
  const { min, max } = SCALE_RANGE_C;
  return ((clamp(temperatureC, min, max) - min) / (max - min) - 0.5) * SCALE_SWEEP_DEG;
}

function drawLimitLabels({ center, radius }: Dial): Shape[] {
  return Object.values(WARNING_RANGE_C).map((limitC) => {
    const position = getPointAtBearing(center, radius + 12, getBearingDeg(limitC));
    return drawDialLabel(position, String(limitC), { fill: 'textSecondary' });
  });
}

function drawNeedle({ center, radius }: Dial, temperatureC: number): Shape[] {
  const style = { stroke: 'text', strokeWidth: radius * 0.08 } as const;
  return [
    drawRadialLine(center, [0, radius * 0.72], getBearingDeg(temperatureC), style),
    drawDisc(center, radius * 0.13, { fill: 'text' }),
  ];
}

export function drawTemperatureGauge(temperatureC: number | null, dial: Dial): Drawing {
  const strokeWidth = dial.radius * 0.2;
  const bands = BANDS.map(({ startC, endC, stroke }) =>
    drawArc(
      dial.center,
      dial.radius - strokeWidth / 2,
      [getBearingDeg(startC) + BAND_GAP_DEG, getBearingDeg(endC) - BAND_GAP_DEG],
      { stroke, strokeWidth },
    ),
  );
  return createDialDrawing(dial, `Temperature gauge: ${formatCelsius(temperatureC)}`, [
    ...bands,
    ...(dial.isLarge ? drawLimitLabels(dial) : []),
    ...(temperatureC === null ? [] : drawNeedle(dial, temperatureC)),
  ]);
}
