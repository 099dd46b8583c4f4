import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import { useEnergy } from '@/features/energy/hooks/use-energy';
import { formatMeasurementDay, hasMainMeter } from '@/features/energy-policy/measurement';
import { useNumberFormatters } from '@/lib/number-format';

function useBaselineText(siteId: string): string {
  const { t } = useTranslation();
  const { formatKwh } = useNumberFormatters();
  const { data: report } = useEnergy(siteId, { period: 'day' });

  if (!report) {
    return t('energyPolicy.row.hint');
  }
  const { baseline } = report;
  if (baseline.kwhPerDay !== null) {
    return t('energyPolicy.row.baseline', { kwh: formatKwh(baseline.kwhPerDay) });
  }
  return baseline.isMeasuring && hasMainMeter(report)
    ? t('energyPolicy.row.measuring', { progress: formatMeasurementDay(baseline, t) })
    : t('energyPolicy.row.noBaseline');
}

export function EnergyPolicyRow({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const baselineText = useBaselineText(siteId);

  return (
    <ListRow
      leading={<IconTile icon="leaf" tone="success" />}
      title={t('energyPolicy.title')}
      subtitle={baselineText}
      onPress={() => navigation.navigate('EnergyPolicy', { siteId })}
    />
  );
}
