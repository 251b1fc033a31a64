import { calculateBlockedPct } from '@boresight/mobile/src/domain/sky/blockedArea';
import { forecastService } from '@boresight/mobile/src/domain/sky/forecast';
import {
  DEFAULT_MIN_ELEVATION_DEG,
  MAX_SECTOR_COUNT,
} from '@boresight/mobile/src/domain/sky/skySurvey';
import { skySurveySchema } from '@boresight/mobile/src/types/blockage.types';
import { geoPositionSchema } from '@boresight/shared/equipment';
import { sectorSchema } from '@boresight/shared/sector';
import { round } from 'es-toolkit';
import { readFile, stat } from 'node:fs/promises';
import { z } from 'zod';

const MAX_FILE_BYTES = 20_000_000;

const sitesSchema = z.array(
  z.object({
    latitudeDeg: geoPositionSchema.shape.latitudeDeg,
    minElevationDeg: skySurveySchema.shape.minElevationDeg.default(DEFAULT_MIN_ELEVATION_DEG),
    sectors: z.array(sectorSchema).max(MAX_SECTOR_COUNT),
  }),
);

async function readSites(filePath: string): Promise<z.infer<typeof sitesSchema>> {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES) {
    throw new Error(`${filePath} has ${size} bytes; the limit is ${MAX_FILE_BYTES}`);
  }
  const result = sitesSchema.safeParse(
    JSON.parse(new TextDecoder().decode(await readFile(filePath))),
  );
  if (!result.success) {
    throw new Error(z.prettifyError({ issues: result.error.issues.slice(0, 1) }));
  }
  return result.data;
}

export async function inspectSky(filePath: string): Promise<object> {
  return (await readSites(filePath)).map(({ latitudeDeg, minElevationDeg, sectors }) => {
    const { timeBlockedPct, interruptionsPerDay } = forecastService(latitudeDeg, sectors);
    return {
      blockedPct: calculateBlockedPct(sectors, minElevationDeg),
      timeBlockedPct: round(timeBlockedPct, 2),
      interruptionsPerDay,
    };
  });
}
