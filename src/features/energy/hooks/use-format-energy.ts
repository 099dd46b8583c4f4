import { useTranslation } from 'react-i18next';

import { useNumberFormatters } from '@/lib/number-format';

/** Returns a formatter that appends the unit. `fractionDigits` overrides the default precision. */
export function useFormatEnergy(): (kwh: number, fractionDigits?: number) => string {
  const { t } = useTranslation();
  const { formatKwh, formatNumber } = useNumberFormatters();

  return (kwh, fractionDigits) =>
    t('energy.kwh', {
      value: fractionDigits === undefined ? formatKwh(kwh) : formatNumber(kwh, fractionDigits),
    });
}
