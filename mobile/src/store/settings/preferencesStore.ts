import { z } from 'zod';
import { createRecordStore, getRecord } from '../records/recordStore';
import { updateRecord } from '../records/transaction';

const SETTINGS_ID = 'current';

const settingsSchema = z.object({
  statsIntervalSec: z.literal([10, 30, 60, 300]),
  theme: z.enum(['system', 'daylight', 'night']),
  /** The terminal to reconnect to at start. */
  lastTerminalId: z.string().nullable(),
  /** The text of the dismissed migration notice, so that a reworded one shows again. */
  dismissedNotice: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  statsIntervalSec: 10,
  theme: 'system',
  lastTerminalId: null,
  dismissedNotice: null,
};

export const preferencesStore = createRecordStore({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  scope: 'account',
});

export function getSettings(): Settings {
  return getRecord(preferencesStore, SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  await updateRecord(preferencesStore, SETTINGS_ID, (settings = DEFAULT_SETTINGS) => ({
    ...settings,
    ...changes,
  }));
}
