import { z } from 'zod';

const AZIMUTH_MESSAGE = 'Azimuth runs from 0 to 360.';
const ELEVATION_MESSAGE = 'Elevation runs from 0 to 90.';

const azimuthSchema = z.number().min(0, AZIMUTH_MESSAGE).max(360, AZIMUTH_MESSAGE);

/** Runs clockwise from `azStartDeg` to `azEndDeg` and may wrap past north. 0 to 360 is a ring. */
export const sectorSchema = z
  .object({
    azStartDeg: azimuthSchema,
    azEndDeg: azimuthSchema,
    elMaxDeg: z.number().min(0, ELEVATION_MESSAGE).max(90, ELEVATION_MESSAGE),
  })
  .refine(({ azStartDeg, azEndDeg }) => azStartDeg !== azEndDeg && azStartDeg - azEndDeg !== 360, {
    path: ['azEndDeg'],
    message: 'The two ends must differ. For a full ring, use 0 to 360.',
  });
export type Sector = z.infer<typeof sectorSchema>;

/** Blockage zones as a terminal holds them, against true north. */
export const terminalZonesSchema = z.object({
  sectors: z.array(sectorSchema),
  transmissionProhibited: z.boolean(),
});
export type TerminalZones = z.infer<typeof terminalZonesSchema>;
