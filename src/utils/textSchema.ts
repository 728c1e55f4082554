import type { TFunction } from 'i18next';
import { z } from 'zod';

/** A text field's schema. Its output is the trimmed text, or null if empty. */
export const createTextSchema = (t: TFunction, maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, t('common.tooLong', { max: maxLength }))
    .transform(text => text || null);
