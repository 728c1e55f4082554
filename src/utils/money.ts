/** Electricity is commonly priced to a hundredth of a cent. */
const MAX_PRICE_DIGITS = 4;

/** Formats amounts in `currency`, an ISO 4217 code. */
export function createMoneyFormat(locale: string, currency: string) {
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
