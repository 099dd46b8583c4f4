import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EnergyReport } from '@/api/generated';
import { Text } from '@/components/ui';
import { useFormatEnergy } from '@/features/energy/hooks/use-format-energy';
import { getSavings } from '@/features/energy/report';
import { useNumberFormatters } from '@/lib/number-format';

const VALUE_COLORS = { saved: 'success', exceeded: 'warning', used: 'foreground' } as const;

/** The savings percentage, or the measured use when `report` has no savings. */
export function ReportHeadline({ report }: { report: EnergyReport }) {
  const { t } = useTranslation();
  const { formatKwh, formatPercent } = useNumberFormatters();
  const formatEnergy = useFormatEnergy();
  const savings = getSavings(report);
  const kind = savings?.outcome ?? 'used';

  return (
    <View accessible>
      <Text variant="heading" className="leading-11.5">
        <Text variant="display" color={VALUE_COLORS[kind]}>
          {savings ? formatPercent(savings.percent) : formatKwh(report.actualKwh ?? 0)}{' '}
        </Text>
        {t(`energy.${kind}.${report.isSoFar ? 'headlineSoFar' : 'headline'}`)}
      </Text>
      {savings && (
        <Text variant="caption" color="muted">
          {t(`energy.${savings.outcome}.difference`, { energy: formatEnergy(savings.kwh) })}
        </Text>
      )}
    </View>
  );
}
