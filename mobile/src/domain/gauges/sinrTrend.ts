import { clamp, range } from 'es-toolkit';
import type { Drawing, Shape } from '../../types/drawing.types';
import { MIN_FLAT_PANEL_SINR_DB } from '../readings/onlineRule';

const SIZE = { width: 84, height: 64 };
const BAR_COUNT = 12;
const BAR_PITCH = SIZE.width / BAR_COUNT;
const BAR_WIDTH = 5;
const TRACK_HEIGHT = 52;
const MIN_BAR_HEIGHT = 4;
/** Fixed, so that a bar's height means the same at every glance. */
const SCALE_RANGE_DB = { min: -6, max: 12 };

function drawBar(index: number, height: number, fill: Shape['fill']): Shape {
  const y = (SIZE.height + TRACK_HEIGHT) / 2 - height;
  return { kind: 'rect', x: index * BAR_PITCH, y, width: BAR_WIDTH, height, rx: 2, fill };
}

/** The latest values as bars, newest on the right. A missing value leaves its track empty. */
export function drawSinrTrend(valuesDb: readonly (number | null)[]): Drawing {
  const { min, max } = SCALE_RANGE_DB;
  const shapes = range(BAR_COUNT).flatMap((index) => {
    const track = drawBar(index, TRACK_HEIGHT, 'inset');
    const sinrDb = valuesDb.at(index - BAR_COUNT) ?? null;
    if (sinrDb === null) {
      return [track];
    }
    const height = clamp(
      ((sinrDb - min) / (max - min)) * TRACK_HEIGHT,
      MIN_BAR_HEIGHT,
      TRACK_HEIGHT,
    );
    return [track, drawBar(index, height, sinrDb < MIN_FLAT_PANEL_SINR_DB ? 'fault' : 'action')];
  });
  return { ...SIZE, description: 'Trend of the latest SINR readings', shapes };
}
