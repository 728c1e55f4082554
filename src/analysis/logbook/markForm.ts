import type { TFunction } from 'i18next';
import { z } from 'zod';
import { CATEGORIES } from '../../types/logbook';
import type { Format } from '../../utils/format';
import { createTextSchema } from '../../utils/textSchema';
import { containsDay, type DayRange } from '../reports/period';

const MAX_PURPOSE_LENGTH = 200;

/** `possibleDays` limits the `day` of an unrecorded entry. */
export function createMarkSchema(
  t: TFunction,
  format: Format,
  possibleDays?: DayRange,
) {
  const daySchema = possibleDays
    ? z.string().refine(
        day => containsDay(possibleDays, day),
        t('logbook.form.dayOutside', {
          from: format.day(possibleDays.from),
          to: format.day(possibleDays.to),
        }),
      )
    : z.string();
  return z.object({
    category: z.enum(CATEGORIES, t('logbook.form.categoryRequired')),
    purpose: createTextSchema(t, MAX_PURPOSE_LENGTH),
    day: daySchema.nullable(),
    isDefault: z.boolean(),
  });
}

export type MarkValues = z.output<ReturnType<typeof createMarkSchema>>;
