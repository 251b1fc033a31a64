import { z } from 'zod';

/** A form field that outputs its trimmed text, or null when it is blank. */
export const optionalInputSchema = z.string().transform((text) => text.trim() || null);
