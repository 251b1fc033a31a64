import type { JobParam } from './jobs.types';

export type CommissionParams = {
  Ephemeris: JobParam;
  Commissioning: JobParam;
  EphemerisFiles: undefined;
};
