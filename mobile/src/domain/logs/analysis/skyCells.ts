import type { SkyCell } from '../../../types/logAnalysis.types';
import { forEachIndex, type IncrementalTask } from '../../incrementalTask';
import { MIN_FLAT_PANEL_SINR_DB } from '../../readings/onlineRule';
import type { SignalSamples } from './signalSamples';

export const SKY_CELL_SIZE_DEG = { azimuth: 10, elevation: 3 };

const COLUMN_COUNT = 360 / SKY_CELL_SIZE_DEG.azimuth;

function classifyLevel(meanDb: number, weakThresholdDb: number): SkyCell['level'] {
  if (meanDb < MIN_FLAT_PANEL_SINR_DB) {
    return 'lost';
  }
  return meanDb < weakThresholdDb ? 'weak' : 'usual';
}

/** The signal level of each cell that a satellite crossed. */
export function* collectSkyCells(samples: SignalSamples): IncrementalTask<SkyCell[]> {
  const { sinrDb, azimuthDeg, elevationDeg, weakThresholdDb } = samples;
  const totalsByCell = new Map<number, { sumDb: number; count: number }>();
  yield* forEachIndex(azimuthDeg.length, (index) => {
    const column = Math.floor((azimuthDeg[index] ?? NaN) / SKY_CELL_SIZE_DEG.azimuth);
    const row = Math.ceil((elevationDeg[index] ?? NaN) / SKY_CELL_SIZE_DEG.elevation) - 1;
    if (column >= 0 && row >= 0) {
      const cell = row * COLUMN_COUNT + (column % COLUMN_COUNT);
      const total = totalsByCell.get(cell) ?? { sumDb: 0, count: 0 };
      total.sumDb += sinrDb[index] ?? NaN;
      total.count++;
      totalsByCell.set(cell, total);
    }
  });
  return Array.from(totalsByCell, ([cell, { sumDb, count }]) => ({
    azimuthDeg: (cell % COLUMN_COUNT) * SKY_CELL_SIZE_DEG.azimuth,
    elevationDeg: Math.floor(cell / COLUMN_COUNT) * SKY_CELL_SIZE_DEG.elevation,
    level: classifyLevel(sumDb / count, weakThresholdDb),
  }));
}
