import type { Vertex } from './downsampling';

const FULL_TURN_DEG = 360;

function getTurnCount(vertex: Vertex): number {
  return Math.floor(vertex.value / FULL_TURN_DEG);
}

/** Where the segment crosses north: it leaves by one edge of the axis and enters by the other. */
function createNorthCrossing(previous: Vertex, current: Vertex): Vertex[] {
  const turnDifference = getTurnCount(current) - getTurnCount(previous);
  if (turnDifference === 0) {
    return [];
  }
  const exitDeg = turnDifference > 0 ? FULL_TURN_DEG : 0;
  const crossingDeg = getTurnCount(previous) * FULL_TURN_DEG + exitDeg;
  const fraction = (crossingDeg - previous.value) / (current.value - previous.value);
  const timeMs = previous.timeMs + fraction * (current.timeMs - previous.timeMs);
  const coversFullTurn = Math.abs(turnDifference) > 1;
  return [
    { timeMs, value: exitDeg, isJoined: true },
    { timeMs, value: FULL_TURN_DEG - exitDeg, isJoined: coversFullTurn },
  ];
}

/** Maps unwrapped bearings onto a 0 to 360 axis, with no line across the axis at north. */
export function wrapBearings(vertices: readonly Vertex[]): Vertex[] {
  return vertices.flatMap((vertex, index) => {
    const previous = vertices[index - 1];
    const crossing = previous && vertex.isJoined ? createNorthCrossing(previous, vertex) : [];
    return [...crossing, { ...vertex, value: vertex.value - getTurnCount(vertex) * FULL_TURN_DEG }];
  });
}
