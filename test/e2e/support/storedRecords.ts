import type { Page } from '@playwright/test';

/** The stored values of one kind of record. AsyncStorage is localStorage in a browser. */
export function readStoredRecords(page: Page, kindName: string) {
  return page.evaluate(
    (name) =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('record.') && key.split('.')[2] === name)
        .map(([, text]) => JSON.parse(text).value),
    kindName,
  );
}

/** Makes the first record of a kind look as if a newer app had saved it. */
export function raiseRecordVersion(page: Page, kindName: string) {
  return page.evaluate((name) => {
    const key = Object.keys(localStorage).find((candidate) => candidate.includes(`.${name}.`));
    localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), version: 99 });
  }, kindName);
}

/** Copies every record of a job until there are `jobCount` jobs. */
export function copyStoredJob(page: Page, installationId: string, jobCount: number) {
  return page.evaluate(
    async ({ installationId, jobCount }) => {
      const records = Object.entries(localStorage).filter(([key]) => key.endsWith(installationId));
      for (let index = 1; index < jobCount; index += 1) {
        for (const record of records) {
          const [key, text] = record.map((part) =>
            part.replaceAll(installationId, `copy-${index}`),
          );
          // localStorage holds 5 MB, so the largest kind exists only as its file copy.
          if (!key.includes('.report.')) {
            localStorage.setItem(key, text);
          }
          await window.appBridge.ports.recordFiles.writeText(key, text);
        }
      }
    },
    { installationId, jobCount },
  );
}
