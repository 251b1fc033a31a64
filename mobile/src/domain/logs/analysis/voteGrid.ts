import type { Sector } from '@boresight/shared/sector';
import type { IncrementalTask } from '../../incrementalTask';
import { getRangeWidthDeg } from '../../sky/azimuthRanges';

// The grid has one row for each degree of elevation. A cell holds its blocked samples minus its
// clear ones.

const COLUMN_WIDTH_DEG = 2;
const COLUMN_COUNT = 360 / COLUMN_WIDTH_DEG;
const ROW_COUNT = 90;

/** Between two blocked columns, a sector may span this many that are not, and this many clear. */
const MAX_BRIDGED_COLUMNS = 70 / COLUMN_WIDTH_DEG;
const MAX_BRIDGED_CLEAR_COLUMNS = 2;

interface Arc {
  startColumn: number;
  columnCount: number;
  score: number;
}

export function createVoteGrid(): Int32Array {
  return new Int32Array(COLUMN_COUNT * ROW_COUNT);
}

/** A direction below the horizon, or with a NaN, is ignored. */
export function addVote(
  grid: Int32Array,
  azimuthDeg: number,
  elevationDeg: number,
  vote: number,
): void {
  if (azimuthDeg >= 0 && elevationDeg >= 0 && elevationDeg < ROW_COUNT) {
    const cell = Math.floor(azimuthDeg / COLUMN_WIDTH_DEG) * ROW_COUNT + Math.floor(elevationDeg);
    grid[cell] = (grid[cell] ?? 0) + vote;
  }
}

export function clearVotes(grid: Int32Array, sector: Sector): void {
  for (let offsetDeg = 0; offsetDeg < getRangeWidthDeg(sector); offsetDeg += COLUMN_WIDTH_DEG) {
    const firstCell = (((sector.azStartDeg + offsetDeg) % 360) / COLUMN_WIDTH_DEG) * ROW_COUNT;
    grid.fill(0, firstCell, firstCell + sector.elMaxDeg);
  }
}

/** Kadane's maximum subarray, on a circle that is cut at `firstColumn`. */
function findBestArc(columnScores: Int32Array, firstColumn: number): Arc {
  let best = { startColumn: 0, columnCount: 0, score: 0 };
  let [startColumn, score, bridgedCount, clearCount] = [firstColumn, 0, 0, 0];
  for (let column = firstColumn; column < firstColumn + COLUMN_COUNT; column++) {
    const columnScore = columnScores[column % COLUMN_COUNT] ?? 0;
    if (
      score <= 0 ||
      bridgedCount > MAX_BRIDGED_COLUMNS ||
      clearCount > MAX_BRIDGED_CLEAR_COLUMNS
    ) {
      startColumn = column;
      score = 0;
    }
    bridgedCount = columnScore > 0 ? 0 : bridgedCount + 1;
    clearCount = columnScore > 0 ? 0 : clearCount + Number(columnScore < 0);
    score += columnScore;
    if (score > best.score) {
      best = { startColumn, columnCount: column + 1 - startColumn, score };
    }
  }
  return best;
}

function createSector({ startColumn, columnCount }: Arc, elMaxDeg: number): Sector {
  const azStartDeg = columnCount === COLUMN_COUNT ? 0 : (startColumn * COLUMN_WIDTH_DEG) % 360;
  const azEndDeg = (azStartDeg + columnCount * COLUMN_WIDTH_DEG) % 360 || 360;
  return { azStartDeg, azEndDeg, elMaxDeg };
}

/** The smallest sector with the highest sum of votes, or null when no sum is positive. */
export function* findBestSector(grid: Int32Array): IncrementalTask<Sector | null> {
  let columnScores = new Int32Array(COLUMN_COUNT);
  let best: { score: number; sector: Sector | null } = { score: 0, sector: null };
  for (let row = 0; row < ROW_COUNT; row++) {
    columnScores = columnScores.map(
      (score, column) => score + (grid[column * ROW_COUNT + row] ?? 0),
    );
    // One of these cuts misses any arc of up to 270 degrees.
    for (const cutDeg of [0, 90, 180, 270]) {
      const arc = findBestArc(columnScores, cutDeg / COLUMN_WIDTH_DEG);
      best =
        arc.score > best.score ? { score: arc.score, sector: createSector(arc, row + 1) } : best;
    }
    yield;
  }
  return best.sector;
}
