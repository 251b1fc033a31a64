import { allowUnreported } from '@boresight/shared/terminalApi';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

// No maker documents these fields. They follow what public monitoring clients read.
// Numbers, booleans, lists and nested objects can all arrive as strings.

function decodeJsonString(value: unknown): unknown {
  return typeof value === 'string'
    ? (attempt((): unknown => JSON.parse(value))[1] ?? value)
    : value;
}

/** A list of one value is that value. Longer lists are ambiguous and stay unreported. */
function unwrapSingleValue(value: unknown): unknown {
  const decoded =
    typeof value === 'string' && value.startsWith('[') ? decodeJsonString(value) : value;
  return Array.isArray(decoded) && decoded.length === 1 ? decoded[0] : decoded;
}

function createFieldSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return allowUnreported(z.preprocess(unwrapSingleValue, schema));
}

function createGroupSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return allowUnreported(z.preprocess(decodeJsonString, schema));
}

const scalarText = z
  .union([z.string(), z.number(), z.boolean()])
  .transform(String)
  .pipe(z.string().trim().min(1).max(200));

const textField = createFieldSchema(
  scalarText.refine((text) => !/^(n\/?a|none|null|unknown|-+)$/i.test(text)),
);
const numberField = createFieldSchema(scalarText.transform(Number).pipe(z.number()));
const booleanField = createFieldSchema(scalarText.pipe(z.stringbool()));

export const antennaInfoSchema = z.object({
  status: textField,
  model: textField,
  vendor: textField,
  serial_number: textField,
  firmware_version_current: textField,
});

export const signalInfoSchema = z.object({ sinr_dB: numberField, rssi_dBm: numberField });

export const modemStatusSchema = z.object({
  operating_mode: textField,
  service_available: booleanField,
});

export const gnssStatsSchema = z.object({
  nmea_data: createGroupSchema(z.object({ latitude: numberField, longitude: numberField })),
});

export const antennaStatusSchema = z.object({
  target_az0: numberField,
  target_el0: numberField,
  ins_yaw0: numberField,
  pcu_temp0: numberField,
  sensor_temp0: numberField,
  blockage_detected0: booleanField,
});

export const tuneInfoSchema = z.object({
  pointing_info: createGroupSchema(z.object({ satellite: textField, current_sinr: numberField })),
});

/** Null for a path that gave no usable response. */
export interface OneWebResponses {
  antennaInfo: z.infer<typeof antennaInfoSchema> | null;
  signalInfo: z.infer<typeof signalInfoSchema> | null;
  modemStatus: z.infer<typeof modemStatusSchema> | null;
  gnssStats: z.infer<typeof gnssStatsSchema> | null;
  antennaStatus: z.infer<typeof antennaStatusSchema> | null;
  tuneInfo: z.infer<typeof tuneInfoSchema> | null;
}
