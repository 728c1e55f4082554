import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Region } from '../../types/device';
import { createDecimalSchema } from '../../utils/decimal';

/** Parses the tariff form into a `Tariff`. `usedDays` holds the place's other `fromDay` values. */
export function createTariffSchema(
  t: TFunction,
  decimalSeparator: Region['decimalSeparator'],
  usedDays: string[],
) {
  const rateSchema = z.object({
    fromMinute: z.number(),
    pricePerKwh: createDecimalSchema(t, decimalSeparator).pipe(
      z.number(t('cost.tariff.priceRequired')),
    ),
  });
  return z.object({
    fromDay: z
      .string()
      .refine(day => !usedDays.includes(day), t('cost.tariff.duplicateDay')),
    rates: z
      .array(rateSchema)
      .superRefine((rates, context) => {
        const minutes = rates.map(rate => rate.fromMinute);
        minutes.forEach((minute, index) => {
          if (minutes.indexOf(minute) < index) {
            context.addIssue({
              code: 'custom',
              path: [index, 'fromMinute'],
              message: t('cost.tariff.duplicateTime'),
            });
          }
        });
      })
      .transform(rates => rates.sort((a, b) => a.fromMinute - b.fromMinute)),
  });
}

export type TariffFormValues = z.input<ReturnType<typeof createTariffSchema>>;
