import type { Extent, ExtentIndex } from '../../types/chart.types';
import { processInBatches, type IncrementalTask } from '../incrementalTask';

const BLOCK_SIZE = 16;

/** Its `min` exceeds its `max` until a value is added. */
function createEmptyExtent(): Extent {
  return { min: Infinity, max: -Infinity };
}

/** Extends `extent` by the values in `[startIndex, endIndex)`. NaN fails both comparisons. */
function scanValues(
  extent: Extent,
  values: ArrayLike<number>,
  startIndex: number,
  endIndex: number,
): Extent {
  for (let index = startIndex; index < endIndex; index++) {
    const value = values[index] ?? NaN;
    if (value < extent.min) {
      extent.min = value;
    }
    if (value > extent.max) {
      extent.max = value;
    }
  }
  return extent;
}

function mergeNode(extent: Extent, { minima, maxima }: ExtentIndex, node: number): void {
  extent.min = Math.min(extent.min, minima[node] ?? Infinity);
  extent.max = Math.max(extent.max, maxima[node] ?? -Infinity);
}

function fillNode(index: ExtentIndex, node: number): void {
  const extent = createEmptyExtent();
  if (node >= index.leafCount) {
    const startIndex = (node - index.leafCount) * BLOCK_SIZE;
    scanValues(extent, index.values, startIndex, startIndex + BLOCK_SIZE);
  } else {
    mergeNode(extent, index, 2 * node);
    mergeNode(extent, index, 2 * node + 1);
  }
  index.minima[node] = extent.min;
  index.maxima[node] = extent.max;
}

export function* buildExtentIndex(values: ArrayLike<number>): IncrementalTask<ExtentIndex> {
  const leafCount = Math.floor(values.length / BLOCK_SIZE);
  const nodeCount = 2 * leafCount;
  const index = {
    values,
    leafCount,
    minima: new Float64Array(nodeCount),
    maxima: new Float64Array(nodeCount),
  };
  // Children have higher numbers than their parent, and node 0 is unused.
  yield* processInBatches(nodeCount - 1, (startIndex, endIndex) => {
    for (let offset = startIndex; offset < endIndex; offset++) {
      fillNode(index, nodeCount - 1 - offset);
    }
  });
  return index;
}

/** The extremes of `[startIndex, endIndex)` in logarithmic time. Empty where all values are NaN. */
export function queryExtent(index: ExtentIndex, startIndex: number, endIndex: number): Extent {
  const extent = createEmptyExtent();
  const startBlock = Math.ceil(startIndex / BLOCK_SIZE);
  const endBlock = Math.floor(endIndex / BLOCK_SIZE);
  if (startBlock >= endBlock) {
    return scanValues(extent, index.values, startIndex, endIndex);
  }
  scanValues(extent, index.values, startIndex, startBlock * BLOCK_SIZE);
  scanValues(extent, index.values, endBlock * BLOCK_SIZE, endIndex);
  let startNode = startBlock + index.leafCount;
  let endNode = endBlock + index.leafCount;
  for (; startNode < endNode; startNode >>= 1, endNode >>= 1) {
    if (startNode % 2 === 1) {
      mergeNode(extent, index, startNode++);
    }
    if (endNode % 2 === 1) {
      mergeNode(extent, index, --endNode);
    }
  }
  return extent;
}
