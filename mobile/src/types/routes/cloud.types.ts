import type { JobParam } from './jobs.types';

export type CloudParams = {
  Profile: undefined;
  DeleteAccount: undefined;
  Roles: undefined;
  Uploads: undefined;
  Warranties: undefined;
  WarrantyForm: JobParam | { warrantyId: string } | undefined;
  ShareReport: JobParam & { revisionId: string };
};
