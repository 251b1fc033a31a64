import { serialSchema } from '@boresight/shared/equipment';
import { z } from 'zod';
import type { Installation } from '../../types/job.types';
import { optionalInputSchema } from '../format/optionalInput';

export interface JobSerials {
  terminalSerial: string;
  secondSerial: string | null;
}

export type JobSerialsInput = Record<keyof JobSerials, string>;

type SecondSerialRule = 'none' | 'optional' | 'required';

const optionalSerialSchema = optionalInputSchema.pipe(serialSchema.nullable());

const SECOND_SERIAL_SCHEMAS: Record<SecondSerialRule, z.ZodType<string | null, string>> = {
  none: z.string().transform(() => null),
  optional: optionalSerialSchema,
  required: serialSchema,
};

export function getSecondSerialRule({ antenna }: Pick<Installation, 'antenna'>): SecondSerialRule {
  if (antenna?.antennaType === 'flatDual') {
    return 'required';
  }
  return antenna?.ppType || antenna?.antennaType === 'parabolic' ? 'optional' : 'none';
}

export function createSerialsSchema(
  rule: SecondSerialRule,
): z.ZodType<JobSerials, JobSerialsInput> {
  return z
    .object({ terminalSerial: serialSchema, secondSerial: SECOND_SERIAL_SCHEMAS[rule] })
    .refine(({ terminalSerial, secondSerial }) => terminalSerial !== secondSerial, {
      path: ['secondSerial'],
      message: 'Each antenna has its own serial number.',
    });
}

export function haveSerialsChanged(job: Installation, serials: JobSerials): boolean {
  return job.terminalSerial !== serials.terminalSerial || job.secondSerial !== serials.secondSerial;
}

/** `1P` is the ANSI MH10.8.2 data identifier of a supplier's part number. */
export function isLikelyPartNumber(serial: string): boolean {
  return serial.startsWith('1P');
}
