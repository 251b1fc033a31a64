import { projectID } from 'firebase-functions/params';

/** Sign-up is open, so scaling is capped to bound the cost. */
export const DEFAULT_RUNTIME_OPTIONS = { maxInstances: 10 } as const;

/** For functions that hold PDF bytes in memory. */
export const PDF_RUNTIME_OPTIONS = {
  ...DEFAULT_RUNTIME_OPTIONS,
  memory: '1GiB',
  concurrency: 8,
  timeoutSeconds: 300,
} as const;

export function getRoleAdminUids(): string[] {
  return (process.env.ROLE_ADMIN_UIDS ?? '').split(/[\s,]+/);
}

export function getReportLinkUrl(linkToken: string): string {
  const baseUrl =
    process.env.REPORT_LINK_BASE_URL ||
    `https://us-central1-${projectID.value()}.cloudfunctions.net/downloadReport`;
  return `${baseUrl.replace(/\/$/, '')}/${linkToken}`;
}
