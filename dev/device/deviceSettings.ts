import { z } from 'zod';
import { DEV_API_PATHS } from '../devApi';
import { sensorSettingsSchema } from '../sky/sensorSettings';
import { DEFAULT_TERMINAL_CONTROLS } from '../terminal/controls';

export const DEVICE_SETTINGS_KEY = 'simulated-device';

export const DEFAULT_POSITION = {
  latitude: DEFAULT_TERMINAL_CONTROLS.position.latitudeDeg,
  longitude: DEFAULT_TERMINAL_CONTROLS.position.longitudeDeg,
};

/** `prompt` is a permission that has not been requested yet, and is granted on request. */
const permissionSchema = z.enum(['granted', 'prompt', 'denied']).catch('granted');

export const deviceSettingsSchema = z.object({
  /** `offline` fails requests at once. `unresponsive` reports a connection and never responds. */
  internet: z.enum(['online', 'offline', 'unresponsive']).catch('online'),
  /** The terminal is reachable only on its own Wi-Fi. */
  wifi: z.enum(['terminal', 'other', 'off']).catch('terminal'),
  cameraPermission: permissionSchema,
  locationPermission: permissionSchema,
  /** The picture in front of the simulated camera. */
  cameraImageUrl: z.string().nullable().catch(DEV_API_PATHS.label),
  isWebcamUsed: z.boolean().catch(false),
  /** Null when the phone has no position fix. */
  position: z
    .object({ latitude: z.number(), longitude: z.number() })
    .nullable()
    .catch(DEFAULT_POSITION),
  ...sensorSettingsSchema.shape,
  /** The system's text size, as a multiple of the normal one. */
  fontScale: z.number().positive().catch(1),
  isDiskFull: z.boolean().catch(false),
  /** Read once at start-up, like the build's configuration. */
  hasMigrationNotice: z.boolean().catch(false),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
