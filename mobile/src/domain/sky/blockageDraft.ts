import { isEqual, round } from 'es-toolkit';
import {
  blockageValuesSchema,
  type BlockageConfig,
  type BlockageDraft,
  type BlockageValues,
} from '../../types/blockage.types';
import { normalizeDegrees } from '../angles';
import { UNSURVEYED_SKY } from './skySurvey';

const DEFAULT_VALUES: BlockageValues = {
  ...UNSURVEYED_SKY,
  mountHeightM: 1.5,
  headingDeg: 0,
  headingSource: null,
  transmissionProhibited: false,
};

/** Drops the fields that only a draft or only a saved config has. */
export function pickBlockageValues(values: BlockageValues): BlockageValues {
  return blockageValuesSchema.parse(values);
}

export function createBlockageDraft(config: BlockageConfig | undefined): BlockageDraft {
  return { ...pickBlockageValues(config ?? DEFAULT_VALUES), unconfirmedOrigin: null };
}

export function isDraftSaved(draft: BlockageDraft, config: BlockageConfig | undefined): boolean {
  return config !== undefined && isEqual(draft, createBlockageDraft(config));
}

/** A measured angle as a heading: from 0 to 359.9, in tenths of a degree. */
export function roundHeading(angleDeg: number): number {
  return round(normalizeDegrees(angleDeg), 1) % 360;
}
