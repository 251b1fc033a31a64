import { geoPositionSchema } from '@boresight/shared/equipment';
import { sectorSchema } from '@boresight/shared/sector';
import { z } from 'zod';
import { valueSourceSchema } from './reading.types';

const DISTANCE_MESSAGE = 'Distance is above 0 and at most 10000 m.';

/** Horizontal, from the antenna to the obstruction's top. */
export const distanceSchema = z
  .number()
  .positive(DISTANCE_MESSAGE)
  .max(10_000, DISTANCE_MESSAGE)
  .nullable();

const surveySectorSchema = sectorSchema.safeExtend({
  id: z.string(),
  photoKey: z.string().nullable(),
  distanceM: distanceSchema,
  /** The azimuths were measured by a compass, so they follow the survey's declination. */
  isFromCompass: z.boolean(),
  /** Fitted to a sweep and not edited since. Only such a sector is replaced by a later sweep. */
  isGenerated: z.boolean(),
});
export type SurveySector = z.infer<typeof surveySectorSchema>;

/** Runs clockwise and may wrap past north, as a sector does. */
const azimuthRangeSchema = z.object({ azStartDeg: z.number(), azEndDeg: z.number() });
export type AzimuthRange = z.infer<typeof azimuthRangeSchema>;

export const northReferenceSchema = z.enum(['true', 'magnetic']);
export type NorthReference = z.infer<typeof northReferenceSchema>;

const sitePositionSchema = geoPositionSchema.extend({ source: valueSourceSchema });
export type SitePosition = z.infer<typeof sitePositionSchema>;

/** The sky at one spot. A job and a stand-alone survey hold the same shape. */
export const skySurveySchema = z.object({
  sectors: z.array(surveySectorSchema),
  minElevationDeg: sectorSchema.shape.elMaxDeg,
  /** Magnetic while compass azimuths await a position. */
  northReference: northReferenceSchema,
  /** Already added to every compass azimuth. Null until `position` is known. */
  declinationDeg: z.number().nullable(),
  /** Azimuth ranges that were neither swept nor declared clear. */
  uncheckedRanges: z.array(azimuthRangeSchema),
  position: sitePositionSchema.nullable(),
});
export type SkySurvey = z.infer<typeof skySurveySchema>;

const HEADING_MESSAGE = 'Heading runs from 0 to 359.9.';
const MOUNT_HEIGHT_MESSAGE = 'Mount height runs from 0 to 1000 m.';

export const blockageValuesSchema = skySurveySchema.extend({
  mountHeightM: z.number().min(0, MOUNT_HEIGHT_MESSAGE).max(1000, MOUNT_HEIGHT_MESSAGE),
  /** Clockwise from true north. */
  headingDeg: z.number().min(0, HEADING_MESSAGE).max(359.9, HEADING_MESSAGE),
  /** Null while `headingDeg` is the default, which counts as not measured. */
  headingSource: valueSourceSchema.nullable(),
  transmissionProhibited: z.boolean(),
});
export type BlockageValues = z.infer<typeof blockageValuesSchema>;

export const blockageConfigSchema = blockageValuesSchema.extend({
  id: z.string(),
  installationId: z.string(),
  blockedPct: z.number(),
  savedAt: z.number(),
});
export type BlockageConfig = z.infer<typeof blockageConfigSchema>;

/** A job's edits since its last save. Commissioning and the report never read a draft. */
export const blockageDraftSchema = blockageValuesSchema.extend({
  /** The title of the job that the values were loaded from, until the installer confirms them. */
  unconfirmedOrigin: z.string().nullable(),
});
export type BlockageDraft = z.infer<typeof blockageDraftSchema>;

export const surveySchema = skySurveySchema.extend({
  id: z.string(),
  name: z.string().trim().min(1, 'Enter a name.').max(80, 'A name has at most 80 characters.'),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Survey = z.infer<typeof surveySchema>;

/** The sector that an open camera or picker is fetching a photo for. */
export const sectorPhotoRequestSchema = z.object({
  target: z.union([z.object({ installationId: z.string() }), z.object({ surveyId: z.string() })]),
  sectorId: z.string(),
});
export type SectorPhotoRequest = z.infer<typeof sectorPhotoRequestSchema>;

/** Values that Load Data offers. */
export interface BlockageSource {
  id: string;
  kind: 'thisJob' | 'otherJob' | 'terminal' | 'survey';
  title: string;
  /** When the values were saved, or read from the terminal. */
  recordedAt: number;
  values: SkySurvey & Partial<BlockageValues>;
}

/** 360 elevations. Entry i is the top from azimuth i to i + 1, or null where it was not swept. */
export type Skyline = readonly (number | null)[];

export interface SweepResult {
  skyline: Skyline;
  /** True only after a known bearing was sighted, so it does not depend on the position. */
  northReference: NorthReference;
}
