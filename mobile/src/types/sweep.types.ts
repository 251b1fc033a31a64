import { z } from 'zod';

export interface SkyDirection {
  azimuthDeg: number;
  elevationDeg: number;
}

/** A sweep in progress. Its strokes are cleared once their sectors are added to the sky. */
export const sweepDraftSchema = z.object({
  /** Skylines as the compass gave them, so that a later correction applies to every stroke. */
  strokes: z.array(z.array(z.number().nullable()).length(360).readonly()),
  /** True bearing minus compass bearing, from a sighted landmark. It replaces the declination. */
  sightedOffsetDeg: z.number().nullable(),
});
export type SweepDraft = z.infer<typeof sweepDraftSchema>;
