import type { Region } from '../../../src/types/device';

/** A browser does not tell its currency. */
const CURRENCIES: Record<string, string> = { US: 'USD', GB: 'GBP' };

export function browserRegion(): Region {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    locale,
    decimalSeparator: (0.5).toLocaleString(locale).includes(',') ? ',' : '.',
    currency: CURRENCIES[new Intl.Locale(locale).region ?? ''] ?? 'EUR',
    uses24HourClock: !hour12,
    timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
