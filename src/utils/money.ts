/** Electricity is commonly priced to a hundredth of a cent. */
const MAX_PRICE_DIGITS = 4;

function createMoneyFormat(locale: string, currency: string) {
  const options = { style: 'currency', currency } as const;
  const amountFormat = new Intl.NumberFormat(locale, options);
  const priceFormat = new Intl.NumberFormat(locale, {
    ...options,
    maximumFractionDigits: MAX_PRICE_DIGITS,
  });
  return {
    currency,
    fractionDigits: amountFormat.resolvedOptions().maximumFractionDigits,
    formatAmount: (amount: number) => amountFormat.format(amount),
    formatPrice: (pricePerKwh: number) => priceFormat.format(pricePerKwh),
  };
}

export type MoneyFormat = ReturnType<typeof createMoneyFormat>;

const formatCache = new Map<string, MoneyFormat>();

/** `currency` is an ISO 4217 code. Cached, because `Intl` constructors are slow on Hermes. */
export function getMoneyFormat(locale: string, currency: string): MoneyFormat {
  const key = `${locale}/${currency}`;
  const format = formatCache.get(key) ?? createMoneyFormat(locale, currency);
  formatCache.set(key, format);
  return format;
}
