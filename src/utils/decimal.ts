import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Maybe } from '../types/common';
import type { Region } from '../types/device';

type DecimalSeparator = Region['decimalSeparator'];

const UNGROUPED = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_BY_COMMA = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINT = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/**
 * Parses a typed number with either decimal separator. Text such as `1,234` is
 * ambiguous unless its separator is the region's `decimalSeparator`.
 */
function parseDecimal(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | 'ambiguous' | 'invalid' {
  const compact = text.replace(/\s/g, '');
  const isGroupedByComma = GROUPED_BY_COMMA.test(compact);
  const isGrouped = isGroupedByComma || GROUPED_BY_POINT.test(compact);
  if (UNGROUPED.test(compact)) {
    return isGrouped && !compact.includes(decimalSeparator)
      ? 'ambiguous'
      : Number(compact.replace(',', '.'));
  }
  const groupSeparators = isGroupedByComma ? /,/g : /\./g;
  return isGrouped
    ? Number(compact.replace(groupSeparators, '').replace(',', '.'))
    : 'invalid';
}

/** The initial text of a decimal field. */
export const formatDecimalInput = (
  value: Maybe<number>,
  decimalSeparator: DecimalSeparator,
): string => String(value ?? '').replace('.', decimalSeparator);

/** A text field's schema. Its output is a number from `min` to `max`, or null if empty. */
export const createDecimalSchema = (
  t: TFunction,
  decimalSeparator: DecimalSeparator,
  { min = 0, max = Number.MAX_SAFE_INTEGER } = {},
) =>
  z
    .string()
    .trim()
    .transform((text, context) => {
      const value = text === '' ? null : parseDecimal(text, decimalSeparator);
      if (typeof value === 'string') {
        context.addIssue(
          t(`common.decimal.${value}`, { text, decimalSeparator }),
        );
        return z.NEVER;
      }
      return value;
    })
    .pipe(
      z
        .number()
        .min(min, t('common.decimal.tooSmall', { min }))
        .max(max, t('common.decimal.tooLarge', { max }))
        .nullable(),
    );
