import type { ReactElement } from 'react';
import { formatBearing } from '../../domain/format/coordinates';
import { drawCompassDial } from '../../domain/gauges/compassDial';
import { LARGE_DIAL } from '../../domain/gauges/dial';
import { getHeadingAppearance } from '../../domain/readings/headingGuidance';
import type { AlignmentMeasurement } from '../../types/alignment.types';
import { GaugeCard } from './GaugeCard';

interface HeadingCardProps {
  sourceLabel: string;
  heading: NonNullable<AlignmentMeasurement['heading']>;
  /** From the same north as `heading`. */
  targetDeg: number | null;
}

export function HeadingCard({ sourceLabel, heading, targetDeg }: HeadingCardProps): ReactElement {
  const { headingDeg, northReference } = heading;
  const guidance = targetDeg === null ? undefined : getHeadingAppearance(headingDeg, targetDeg);
  return (
    <GaugeCard
      title="Heading"
      sourceLabel={sourceLabel}
      gauge={drawCompassDial({ headingDeg, targetDeg, tone: guidance?.tone }, LARGE_DIAL)}
      value={formatBearing(headingDeg)}
      notes={[
        northReference === 'true' ? 'True north' : 'Magnetic',
        targetDeg === null ? 'No target' : `Target ${formatBearing(targetDeg)}`,
      ]}
      guidance={guidance}
    />
  );
}
