import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, StatRow, Text } from '@/components/ui';
import { CalculationSheet } from '@/features/energy/components/calculation-sheet';
import { useFormatEnergy } from '@/features/energy/hooks/use-format-energy';
import type { ReportProps, Savings } from '@/features/energy/report';
import { useIsCompactLayout } from '@/features/zones/hooks/use-is-compact-layout';
import { useNumberFormatters } from '@/lib/number-format';

/** The figures that produced the savings percentage. */
export function SavingsSummary(props: ReportProps & { savings: Savings }) {
  const { t } = useTranslation();
  const { formatKwh, formatMoney } = useNumberFormatters();
  const formatEnergy = useFormatEnergy();
  const isCompactLayout = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { baselineKwh, comparedKwh, cost, excludedKwh, kwh, outcome } = props.savings;
  const inputStats = [
    {
      value: formatKwh(comparedKwh),
      label: t(excludedKwh === null ? 'energy.stats.used' : 'energy.stats.compared'),
    },
    { value: formatKwh(baselineKwh), label: t('energy.stats.baseline') },
  ];
  const resultStat = cost
    ? { value: formatMoney(cost.amount, cost.currency), label: t(`energy.${outcome}.cost`) }
    : { value: formatKwh(kwh), label: t(`energy.${outcome}.kwh`) };

  return (
    <>
      {isCompactLayout ? (
        <>
          <StatRow stats={inputStats} />
          <StatRow stats={[resultStat]} />
        </>
      ) : (
        <StatRow stats={[...inputStats, resultStat]} />
      )}
      {excludedKwh !== null && (
        <Text variant="caption" color="muted" className="text-center">
          {t('energy.notes.excluded', {
            total: formatEnergy(comparedKwh + excludedKwh),
            excluded: formatEnergy(excludedKwh),
          })}
        </Text>
      )}
      <Pressable
        role="button"
        aria-label={t('energy.calculation.title')}
        onPress={() => setIsSheetOpen(true)}
        className="-mb-4 min-h-11 flex-row items-center justify-center gap-1.5 border-t border-divider active:opacity-70"
      >
        <Icon name="information-outline" size={16} color="muted" />
        <Text variant="captionStrong" color="muted" className="shrink">
          {t('energy.calculation.title')}
        </Text>
      </Pressable>
      <CalculationSheet {...props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
