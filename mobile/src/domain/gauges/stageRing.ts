import type { Drawing } from '../../types/drawing.types';
import type { Tone } from '../../types/theme.types';
import { createDialDrawing, drawArc, drawDialLabel, type Dial } from './dial';

const SEGMENT_GAP_DEG = 10;

/** One segment for each stage. The count leaves out neutral stages, which are not reported. */
export function drawStageRing(stageTones: readonly Tone[], dial: Dial): Drawing {
  const strokeWidth = dial.radius * 0.2;
  const segmentDeg = 360 / stageTones.length;
  const passedCount = stageTones.filter((tone) => tone === 'good').length;
  const reportedCount = stageTones.filter((tone) => tone !== 'neutral').length;
  const segments = stageTones.map((tone, index) =>
    drawArc(
      dial.center,
      dial.radius - strokeWidth / 2,
      [index * segmentDeg + SEGMENT_GAP_DEG, (index + 1) * segmentDeg - SEGMENT_GAP_DEG],
      { stroke: tone === 'neutral' ? 'divider' : tone, strokeWidth },
    ),
  );
  const label = dial.isLarge
    ? `${passedCount} of ${reportedCount} good`
    : `${passedCount}/${reportedCount}`;
  return createDialDrawing(dial, `${passedCount} of ${reportedCount} reported stages are good`, [
    ...segments,
    drawDialLabel(dial.center, label, { fill: 'text' }),
  ]);
}
