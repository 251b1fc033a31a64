import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button, IconButton } from '../../components/base/Button';
import { HoldButton } from '../../components/base/HoldButton';
import { Column, Row } from '../../components/base/Layout';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { traceObstruction } from '../../domain/orientation/skylineTrace';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SkylineTracer } from '../../hooks/useSkylineTracer';
import { playSuccessHaptic, playTickHaptic } from '../../services/system/haptics.service';
import { addStroke, finishSweep, undoStroke } from '../../store/sky/sweepEdits';
import { showErrorDialog } from '../../store/system/dialogStore';
import type { Skyline } from '../../types/blockage.types';
import type { SkyTarget } from '../../types/routes/sky.types';
import type { SkyDirection } from '../../types/sweep.types';
import { SweepPanel } from './SweepPanel';

const MODES = [
  { value: 'trace', label: 'Trace' },
  { value: 'edges', label: 'Mark edges' },
] as const;

const MARK_NAMES = ['left edge', 'top', 'right edge'];

interface SweepControlsProps {
  target: SkyTarget;
  tracer: SkylineTracer;
  hasStrokes: boolean;
  onFinish: () => void;
}

export function SweepControls({
  target,
  tracer,
  hasStrokes,
  onFinish,
}: SweepControlsProps): ReactElement {
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('trace');
  const [marks, setMarks] = useState<SkyDirection[]>([]);
  const markName = MARK_NAMES[marks.length];
  const hasMarks = mode === 'edges' && marks.length > 0;

  const [undoLastStroke] = useAsyncAction(() => undoStroke(target), 'Could not undo');
  const [saveSweep, isSaving] = useAsyncAction(async () => {
    await finishSweep(target);
    onFinish();
  }, 'Could not save the sweep');

  function saveStroke(stroke: Skyline | null): void {
    if (stroke) {
      addStroke(target, stroke).then(playSuccessHaptic, (error) =>
        showErrorDialog('Could not save the trace', error),
      );
    }
  }

  function addMark(aim: SkyDirection): void {
    const [left, top] = marks;
    if (left && top) {
      saveStroke(traceObstruction(left, top, aim));
      setMarks([]);
    } else {
      playTickHaptic();
      setMarks([...marks, aim]);
    }
  }

  return (
    <SweepPanel
      footer={
        <Row gap="x2">
          <IconButton
            label="Undo"
            icon="corner-up-left"
            isOutlined
            isDisabled={!hasMarks && !hasStrokes}
            onPress={hasMarks ? () => setMarks(marks.slice(0, -1)) : undoLastStroke}
          />
          {mode === 'trace' ? (
            <HoldButton
              label="Hold to trace"
              isHeld={tracer.activeStroke !== null}
              onHoldStart={tracer.startStroke}
              onHoldEnd={() => saveStroke(tracer.endStroke())}
            />
          ) : (
            <Button
              label={`Mark ${markName}`}
              icon="crosshair"
              isFlexible
              isDisabled={!tracer.aim}
              onPress={() => tracer.aim && addMark(tracer.aim)}
            />
          )}
        </Row>
      }
    >
      <Row gap="x2">
        <Column isFlexible>
          <SegmentedControl label="Sweep method" options={MODES} value={mode} onChange={setMode} />
        </Column>
        <Button
          label="Done"
          icon="check"
          variant="secondary"
          isBusy={isSaving}
          isDisabled={!hasStrokes}
          onPress={saveSweep}
        />
      </Row>
      <AppText variant="caption" isCentered>
        {mode === 'trace'
          ? 'From the antenna’s place and height, follow the skyline all the way round.'
          : `Aim at the obstruction’s ${markName}.`}
      </AppText>
    </SweepPanel>
  );
}
