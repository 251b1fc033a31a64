import type { SkyTarget } from './sky.types';

export type SweepParams = {
  Sweep: SkyTarget;
};
