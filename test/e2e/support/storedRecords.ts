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
