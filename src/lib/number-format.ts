// Hermes lacks formatToParts, signDisplay and compact notation on iOS, so none of them is used.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Formatters bound to one locale. */
export type NumberFormatters = {
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** Formats without the unit: 0.42, 74.2, 212, 1,260. */
  formatKwh: (kwh: number) => string;
  /** Formats a value on the scale 0 to 100 as a whole percentage: 41%. */
  formatPercent: (percent: number) => string;
  /** Formats `amount` in an ISO 4217 `currency`, without minor units from 100 upwards. */
  formatMoney: (amount: number, currency: string) => string;
};

const WHOLE_NUMBER_THRESHOLD = 100;

function getKwhFractionDigits(kwh: number): number {
  if (Math.abs(kwh) >= WHOLE_NUMBER_THRESHOLD) {
    return 0;
  }
  return Math.abs(kwh) >= 1 ? 1 : 2;
}

/** Returns 0 for a `value` that rounds to zero, which Intl would otherwise format as "-0". */
function normalizeZero(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits)) === 0 ? 0 : value;
}

export function createNumberFormatters(locale: string): NumberFormatters {
  const formatValue = (value: number, options: Intl.NumberFormatOptions): string =>
    new Intl.NumberFormat(locale, options).format(value);
  const formatNumber = (value: number, maximumFractionDigits = 0): string =>
    formatValue(normalizeZero(value, maximumFractionDigits), { maximumFractionDigits });

  return {
    formatNumber,
    formatKwh: (kwh) => formatNumber(kwh, getKwhFractionDigits(kwh)),
    formatPercent: (percent) => formatValue(normalizeZero(percent, 0) / 100, { style: 'percent' }),
    formatMoney: (amount, currency) =>
      formatValue(normalizeZero(amount, 2), {
        style: 'currency',
        currency,
        ...(Math.abs(amount) >= WHOLE_NUMBER_THRESHOLD && {
          minimumFractionDigits: 0,
          maximumFractionDigits: 0,
        }),
      }),
  };
}

/** Returns the formatters for the app's language. */
export function useNumberFormatters(): NumberFormatters {
  const { language } = useTranslation().i18n;
  return useMemo(() => createNumberFormatters(language), [language]);
}
