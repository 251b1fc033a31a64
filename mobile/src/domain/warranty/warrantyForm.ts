import { warrantyFieldsSchema, type WarrantyFields } from '@boresight/shared/cloudApi';
import { z } from 'zod';
import { formatDate } from '../format/dates';
import { formatCalendarDate, parseTypedDate, toCalendarDate } from './typedDate';

function findInstallDateProblem(dates: string[], nowMs: number): string | null {
  const [date] = dates;
  if (date === undefined) {
    return `Enter a day, a month and a year, such as ${formatDate(nowMs)}.`;
  }
  if (dates.length > 1) {
    return `That could be ${dates.map(formatCalendarDate).join(' or ')}. Type the month as a word.`;
  }
  return date > toCalendarDate(nowMs) ? `${formatCalendarDate(date)} is in the future.` : null;
}

/** The server's own schema, with `installDate` read from typed text. */
export function createWarrantyFormSchema(
  getNowMs: () => number,
): z.ZodObject<Record<keyof WarrantyFields, z.ZodType<string, string>>> {
  const installDate = z.string().transform((text, context) => {
    const nowMs = getNowMs();
    const dates = parseTypedDate(text, nowMs);
    const problem = findInstallDateProblem(dates, nowMs);
    if (problem !== null) {
      context.addIssue(problem);
    }
    return dates[0] ?? z.NEVER;
  });
  return warrantyFieldsSchema.extend({ installDate });
}
