import { z } from 'zod';

export interface SkyDirection {
  azimuthDeg: number;
  elevationDeg: number;
}

/** Elevation for each degree of azimuth. Null where the sky was not swept. */
const skylineTraceSchema = z.array(z.number().nullable()).length(360);
export type SkylineTrace = z.infer<typeof skylineTraceSchema>;

export const sweepSchema = z.object({
  /** As the compass gave them, so that a later correction applies to every stroke. */
  strokes: z.array(skylineTraceSchema),
  /** True bearing minus compass bearing, from a sighted landmark. It replaces the declination. */
  sightedOffsetDeg: z.number().nullable(),
});
export type Sweep = z.infer<typeof sweepSchema>;
