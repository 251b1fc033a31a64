import type { ReactElement } from 'react';
import { Grid } from '../../components/base/Layout';
import { HeadingCard } from '../../components/position/HeadingCard';
import { LevelCard } from '../../components/position/LevelCard';
import { isWithinTolerance } from '../../domain/readings/levelRule';
import { getAntennaLabel } from '../../domain/readings/terminalLabels';
import { useOnTargetHaptic } from '../../hooks/useOnTargetHaptic';
import { useListColumnCount } from '../../theme';
import type { AlignmentMeasurement, LevelTarget } from '../../types/alignment.types';

const SOURCE_LABELS = { terminal: 'From the terminal', phone: 'From this phone' } as const;

interface AlignmentGaugesProps extends AlignmentMeasurement {
  target: LevelTarget;
  targetHeadingDeg: number | null;
}

export function AlignmentGauges({
  level,
  heading,
  target,
  targetHeadingDeg,
}: AlignmentGaugesProps): ReactElement {
  const columnCount = useListColumnCount();
  useOnTargetHaptic(
    level && level.antennas.filter((attitude) => isWithinTolerance(attitude, target)).length,
  );
  return (
    <Grid columnCount={columnCount}>
      {level?.antennas.map((attitude, index, { length: antennaCount }) => (
        <LevelCard
          key={index}
          title={`${getAntennaLabel(index, antennaCount)} tilt`}
          sourceLabel={SOURCE_LABELS[level.source]}
          attitude={attitude}
          target={target}
        />
      ))}
      {heading && (
        <HeadingCard
          sourceLabel={SOURCE_LABELS[heading.source]}
          heading={heading}
          targetDeg={targetHeadingDeg}
        />
      )}
    </Grid>
  );
}
