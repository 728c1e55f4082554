import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { ImportQuestions, OffsetHint } from '../../files/import/types';
import { isVin } from '../../utils/vin';
import { offsetAt } from '../../utils/zone';

/** The `car` value for a VIN that the owner types. */
export const OTHER_CAR = 'other';
export const DATE_ORDERS = ['dmy', 'mdy'] as const;

export const matchesOffsetHint = (zone: string, hint: OffsetHint): boolean =>
  offsetAt(hint.t, zone) === hint.offsetMs;

/** Requires an answer to each of `questions`, and to nothing else. */
export const createAnswersSchema = (t: TFunction, questions: ImportQuestions) =>
  z
    .object({
      zone: z.string().optional(),
      dateOrder: z.enum(DATE_ORDERS).optional(),
      car: z.string().optional(),
      typedVin: z
        .string()
        .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase()),
    })
    .refine(form => !questions.zone || form.zone, {
      path: ['zone'],
      error: t('imports.questions.zoneMissing'),
    })
    .refine(form => !questions.dateOrder || form.dateOrder, {
      path: ['dateOrder'],
      error: t('imports.questions.dateOrderMissing'),
    })
    .refine(form => !questions.vin || form.car, {
      path: ['car'],
      error: t('imports.questions.carMissing'),
    })
    .refine(
      form => !questions.vin || form.car !== OTHER_CAR || isVin(form.typedVin),
      {
        path: ['typedVin'],
        error: t('imports.questions.vinInvalid'),
      },
    )
    .transform(({ zone, dateOrder, car, typedVin }) => ({
      zone,
      dateOrder,
      vin: car === OTHER_CAR ? typedVin : car,
    }));
