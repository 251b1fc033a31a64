import type { Shape, ShapeStyle } from '../../types/drawing.types';
import type { LogAnalysis, SkyCell } from '../../types/logAnalysis.types';
import { joinPaths } from '../drawing/shapes';
import type { SkyProjection } from '../sky/skyProjection';
import { SKY_CELL_SIZE_DEG } from './analysis/skyCells';

/** The levels differ in lightness as well as in hue. */
export const SKY_LEVELS: readonly { level: SkyCell['level']; label: string; style: ShapeStyle }[] =
  [
    { level: 'usual', label: 'Usual SINR', style: { fill: 'good', fillOpacity: 0.35 } },
    { level: 'weak', label: 'Weak', style: { fill: 'caution', fillOpacity: 0.65 } },
    { level: 'lost', label: 'Below 0 dB', style: { fill: 'fault' } },
  ];

export const SUSPECTED_SECTOR_STYLE: ShapeStyle = {
  stroke: 'text',
  strokeWidth: 2,
  strokeDasharray: '5 5',
};

function getCellPath(projection: SkyProjection, { azimuthDeg, elevationDeg }: SkyCell): string {
  const azEndDeg = azimuthDeg + SKY_CELL_SIZE_DEG.azimuth;
  const elMaxDeg = elevationDeg + SKY_CELL_SIZE_DEG.elevation;
  const outline = projection.getLinePath([
    { azimuthDeg, elevationDeg },
    { azimuthDeg: azEndDeg, elevationDeg },
    { azimuthDeg: azEndDeg, elevationDeg: elMaxDeg },
    { azimuthDeg, elevationDeg: elMaxDeg },
  ]);
  return `${outline}Z`;
}

export function drawSkySignal(
  projection: SkyProjection,
  { skyCells, suspectedSectors }: Pick<LogAnalysis, 'skyCells' | 'suspectedSectors'>,
): Shape[] {
  const cellShapes = SKY_LEVELS.flatMap(({ level, style }) => {
    const cells = skyCells.filter((cell) => cell.level === level);
    return joinPaths(
      cells.map((cell) => getCellPath(projection, cell)),
      style,
    );
  });
  const sectorPaths = suspectedSectors.map(({ sector }) => projection.getSectorPath(sector));
  return [...cellShapes, ...joinPaths(sectorPaths, SUSPECTED_SECTOR_STYLE)];
}
