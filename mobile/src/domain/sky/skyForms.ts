import { geoPositionSchema } from '@boresight/shared/equipment';
import { sectorSchema } from '@boresight/shared/sector';
import { z } from 'zod';
import { blockageValuesSchema, distanceSchema } from '../../types/blockage.types';
import { decimalInputSchema } from '../format/decimalInput';
import { optionalInputSchema } from '../format/optionalInput';

/** Outputs null for a blank field. */
const optionalDecimalSchema = optionalInputSchema.pipe(decimalInputSchema.nullable());

export const sectorFormSchema = z
  .object({
    azStartDeg: decimalInputSchema.pipe(sectorSchema.shape.azStartDeg),
    azEndDeg: decimalInputSchema.pipe(sectorSchema.shape.azEndDeg),
    elMaxDeg: decimalInputSchema.pipe(sectorSchema.shape.elMaxDeg),
    distanceM: optionalDecimalSchema.pipe(distanceSchema),
  })
  .pipe(sectorSchema.safeExtend({ distanceM: distanceSchema }));

export const preSetupFormSchema = z.object({
  mountHeightM: decimalInputSchema.pipe(blockageValuesSchema.shape.mountHeightM),
  headingDeg: optionalDecimalSchema.pipe(blockageValuesSchema.shape.headingDeg.nullable()),
});

function createCoordinateField(schema: z.ZodNumber, message: string): z.ZodType<number, string> {
  return decimalInputSchema.refine((value) => schema.safeParse(value).success, message);
}

export const positionFormSchema = z.object({
  latitudeDeg: createCoordinateField(
    geoPositionSchema.shape.latitudeDeg,
    'Latitude runs from −90 to 90.',
  ),
  longitudeDeg: createCoordinateField(
    geoPositionSchema.shape.longitudeDeg,
    'Longitude runs from −180 to 180.',
  ),
});

export const minElevationFieldSchema = decimalInputSchema.pipe(
  blockageValuesSchema.shape.minElevationDeg,
);
