import { z } from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a typed number with a decimal point or comma. Returns null for anything else. */
export function parseDecimalInput(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

/** A form field that outputs a number. Pipe it into the value's own schema for the range. */
export const decimalInputSchema = z
  .string()
  .transform(parseDecimalInput)
  .pipe(z.number('Enter a number.'));
