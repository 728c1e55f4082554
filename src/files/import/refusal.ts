import { i18n } from '../../locales';
import type { en } from '../../locales/en';
import { Refusal } from '../../utils/refusal';

type RefusalReason = keyof typeof en.imports.refusals;

export const createRefusal = (
  reason: RefusalReason,
  values: Record<string, string | number> = {},
) => new Refusal(i18n.t(`imports.refusals.${reason}`, { replace: values }));
