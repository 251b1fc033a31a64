import type { JobParam } from './jobs.types';

export type MonitorParams = {
  Home: undefined;
  Connect: undefined;
  Settings: undefined;
  Alignment: JobParam;
  LteCheck: JobParam;
};
