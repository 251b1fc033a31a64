import { getSweepResult, mergeStrokes } from '../../domain/orientation/skylineTrace';
import { resetSky } from '../../domain/sky/skySurvey';
import type { Skyline } from '../../types/blockage.types';
import type { SkyTarget } from '../../types/routes/sky.types';
import type { SweepDraft } from '../../types/sweep.types';
import { deleteRecord, runTransaction, updateRecord } from '../records/transaction';
import { applySweep, updateSky } from './skyEdits';
import { sweepDraftStore } from './sweepDraftStore';

const MAX_UNDO_COUNT = 30;

export const EMPTY_SWEEP: SweepDraft = { strokes: [], sightedOffsetDeg: null };

export function getSweepId(target: SkyTarget): string {
  return 'surveyId' in target ? target.surveyId : target.installationId;
}

async function updateSweep(
  target: SkyTarget,
  getChanges: (sweep: SweepDraft) => Partial<SweepDraft>,
): Promise<void> {
  await updateRecord(sweepDraftStore, getSweepId(target), (sweep = EMPTY_SWEEP) => ({
    ...sweep,
    ...getChanges(sweep),
  }));
}

/** Strokes past the undo limit are merged into one, which bounds the record's size. */
export function addStroke(target: SkyTarget, stroke: Skyline): Promise<void> {
  return updateSweep(target, ({ strokes }) => ({
    strokes:
      strokes.length < MAX_UNDO_COUNT
        ? [...strokes, stroke]
        : [mergeStrokes(strokes.slice(0, 2)), ...strokes.slice(2), stroke],
  }));
}

export function undoStroke(target: SkyTarget): Promise<void> {
  return updateSweep(target, ({ strokes }) => ({ strokes: strokes.slice(0, -1) }));
}

export function setSightedOffset(
  target: SkyTarget,
  sightedOffsetDeg: number | null,
): Promise<void> {
  return updateSweep(target, () => ({ sightedOffsetDeg }));
}

/** A sighted correction stays, so that a later sweep of this sky has the same north. */
export async function finishSweep(target: SkyTarget): Promise<void> {
  // Reading in a transaction waits for a stroke that is still being written.
  const sweep = await runTransaction((transaction) =>
    transaction.getRecord(sweepDraftStore, getSweepId(target)),
  );
  await applySweep(target, getSweepResult(sweep ?? EMPTY_SWEEP));
  await updateSweep(target, () => ({ strokes: [] }));
}

/** Also drops an unfinished sweep and its correction, which belong to the earlier spot. */
export async function restartSky(target: SkyTarget): Promise<void> {
  await deleteRecord(sweepDraftStore, getSweepId(target));
  await updateSky(target, resetSky);
}
