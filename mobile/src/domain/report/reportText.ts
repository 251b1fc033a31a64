import { z } from 'zod';

export const MAX_CAPTION_LENGTH = 160;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength || Array.from(text).length <= maxLength,
      `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    );
}

export const reportTextSchema = z.object({
  siteName: createTextSchema(80).min(1, 'Enter the site name.'),
  siteAddress: createTextSchema(300),
  ticketNo: createTextSchema(60),
  notes: createTextSchema(20_000),
});

export const signatureFormSchema = z.object({ name: createTextSchema(100) });

/** Cuts at a code point, because half of a surrogate pair is not valid in a file name or URI. */
export function takeCharacters(text: string, maxCount: number): string {
  return Array.from(text).slice(0, maxCount).join('');
}
