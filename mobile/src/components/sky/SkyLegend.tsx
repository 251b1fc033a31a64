import type { ReactElement } from 'react';
import type { SkySurvey } from '../../types/blockage.types';
import { Legend } from '../charts/Legend';

const SWATCHES = {
  satellites: { fill: 'sky', stroke: 'action', strokeWidth: 1.5 },
  obstruction: { fill: 'outline' },
  loss: { fill: 'fault' },
  unchecked: { stroke: 'outline', strokeWidth: 1.5, strokeDasharray: '2 2' },
  heading: { fill: 'good' },
} as const;

interface SkyLegendProps {
  sky: SkySurvey;
  hasHeading?: boolean;
}

export function SkyLegend({ sky, hasHeading = false }: SkyLegendProps): ReactElement {
  const hasSectors = sky.sectors.length > 0;
  const hasPosition = sky.position !== null;
  const entries = [
    { label: 'Satellites in use', style: SWATCHES.satellites, isShown: hasPosition },
    { label: 'Obstruction', style: SWATCHES.obstruction, isShown: hasSectors },
    { label: 'Service lost', style: SWATCHES.loss, isShown: hasPosition && hasSectors },
    { label: 'Unchecked', style: SWATCHES.unchecked, isShown: sky.uncheckedRanges.length > 0 },
    { label: 'Antenna front', style: SWATCHES.heading, isShown: hasHeading },
  ];
  return <Legend entries={entries.filter(({ isShown }) => isShown)} />;
}
