import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';
import { terminalAddressSchema } from '../src/services/terminal/terminalAddress';
import type { AppConfig } from '../src/types/ports.types';

const DEFAULT_TERMINAL_ADDRESS = '192.168.100.1';

const settingsSchema = z.object({
  BORESIGHT_FIREBASE_API_KEY: z.string(),
  // Firebase reserves `demo-` project ids for its emulators.
  BORESIGHT_FIREBASE_PROJECT_ID: z.string().regex(/^(?!demo-)[a-z0-9-]+$/),
  BORESIGHT_TERMINAL_ADDRESS: terminalAddressSchema.default(DEFAULT_TERMINAL_ADDRESS),
  BORESIGHT_MIGRATION_NOTICE: z.string().optional(),
});

export interface BuildConfig {
  firebaseOptions: FirebaseOptions;
  appConfig: AppConfig;
}

type BuildConfigResult = { buildConfig: BuildConfig } | { invalidSettingNames: string[] };

/** `settings` is the `extra` field that app.config.ts fills from the build's environment. */
export function parseBuildConfig(settings: object = {}): BuildConfigResult {
  const { data, error } = settingsSchema.safeParse(settings);
  if (error) {
    return { invalidSettingNames: Object.keys(z.flattenError(error).fieldErrors) };
  }
  return {
    buildConfig: {
      firebaseOptions: {
        apiKey: data.BORESIGHT_FIREBASE_API_KEY,
        projectId: data.BORESIGHT_FIREBASE_PROJECT_ID,
      },
      appConfig: {
        terminalAddress: data.BORESIGHT_TERMINAL_ADDRESS,
        migrationNotice: data.BORESIGHT_MIGRATION_NOTICE ?? null,
      },
    },
  };
}
