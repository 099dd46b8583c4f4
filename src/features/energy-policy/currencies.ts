// Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames.
import { data as currencies } from 'currency-codes';
import type { TFunction } from 'i18next';

import type { Option } from '@/components/ui';

/** ISO 4217 codes that start with X are metals and accounting units, except the regional ones. */
const NON_CURRENCY_PATTERN = /^X(?!AF|CD|CG|OF|PF)/;

export function buildCurrencyOptions(t: TFunction): Option[] {
  return currencies
    .filter(({ code }) => !NON_CURRENCY_PATTERN.test(code))
    .map(({ code, currency, countries }) => ({
      value: code,
      label: t('energyPolicy.tariff.currencyOption', { code, name: currency }),
      keywords: countries,
    }));
}
