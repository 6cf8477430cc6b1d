const minorDigitsByCurrency = new Map<string, number>();

/** Returns the number of decimal places of `currency`: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getMinorDigits(currency: string): number {
  let digits = minorDigitsByCurrency.get(currency);
  if (digits === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    digits = format.resolvedOptions().maximumFractionDigits ?? 0;
    minorDigitsByCurrency.set(currency, digits);
  }
  return digits;
}

export function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getMinorDigits(currency);
}
