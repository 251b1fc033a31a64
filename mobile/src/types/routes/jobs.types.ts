/** The navigator loads the job's records before it mounts a screen with this parameter. */
export interface JobParam {
  installationId: string;
}

export type JobsParams = {
  Installations: undefined;
  Safety: JobParam;
  Antenna: JobParam;
  Mount: JobParam;
  Serial: JobParam;
  ConnectionBox: JobParam;
  Storage: undefined;
};
