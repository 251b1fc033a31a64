import type { ReactElement } from 'react';
import { formatDegrees } from '../../domain/format/units';
import { drawBubbleLevel } from '../../domain/gauges/bubbleLevel';
import { LARGE_DIAL } from '../../domain/gauges/dial';
import { getLevelAppearance, listLevelCorrections } from '../../domain/readings/levelGuidance';
import type { Attitude, LevelTarget } from '../../types/alignment.types';
import { GaugeCard } from './GaugeCard';

interface LevelCardProps {
  title: string;
  sourceLabel: string;
  attitude: Attitude;
  target: LevelTarget;
}

export function LevelCard({ title, sourceLabel, attitude, target }: LevelCardProps): ReactElement {
  const appearance = getLevelAppearance(attitude, target);
  const instructions = listLevelCorrections(attitude, target).map(
    ({ sideToRaise, angleDeg }) => `Raise the ${sideToRaise} ${formatDegrees(angleDeg)}`,
  );
  const label = instructions.join('\n') || appearance.label;
  return (
    <GaugeCard
      title={title}
      sourceLabel={sourceLabel}
      gauge={drawBubbleLevel(attitude, target, LARGE_DIAL)}
      value={formatDegrees(attitude.tiltDeg)}
      notes={[
        `Pitch ${formatDegrees(attitude.pitchDeg)}`,
        `Roll ${formatDegrees(attitude.rollDeg)}`,
      ]}
      guidance={{ ...appearance, label }}
    />
  );
}
