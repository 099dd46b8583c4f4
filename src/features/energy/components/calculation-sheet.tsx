import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Sheet, Text } from '@/components/ui';
import { useFormatEnergy } from '@/features/energy/hooks/use-format-energy';
import { formatPeriod } from '@/features/energy/periods';
import { getScaledTodayBaseline, type ReportProps, type Savings } from '@/features/energy/report';
import { TARIFF_FRACTION_DIGITS } from '@/features/energy-policy/policy-form';
import { useSite } from '@/features/sites/hooks/use-site';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { getTimezoneCity } from '@/features/sites/timezones';
import { useNumberFormatters } from '@/lib/number-format';

const FRACTION_DIGITS = 2;

function CalculationRow({ value, ...props }: { title: string; subtitle: string; value: string }) {
  return (
    <View accessible className="border-b border-divider">
      <ListRow
        {...props}
        trailing={
          <Text variant="label" isTabular>
            {value}
          </Text>
        }
      />
    </View>
  );
}

type CalculationSheetProps = ReportProps & {
  savings: Savings;
  isOpen: boolean;
  onClose: () => void;
};

export function CalculationSheet({
  siteId,
  report,
  query,
  savings,
  ...sheetProps
}: CalculationSheetProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useNumberFormatters();
  const formatEnergy = useFormatEnergy();
  const { today, timezone } = useSiteClock(siteId);
  const tariff = useSite(siteId).data?.energyPolicy?.tariffPerKwh;
  const { kwhPerDay, origin, requiredDayCount } = report.baseline;
  const { baselineKwh, comparedKwh, cost, kwh, outcome, percent } = savings;
  const count = report.comparedDayCount;
  const todayKwh = getScaledTodayBaseline(report);
  const daily = formatEnergy(kwhPerDay ?? 0, FRACTION_DIGITS);
  const notes = [
    origin && t(`energy.calculation.origins.${origin}`, { requiredDayCount }),
    t('energy.calculation.flatBaseline'),
    report.isSoFar && t('energy.calculation.today'),
    t('energy.calculation.coverage'),
    t('energy.calculation.timezone', { city: getTimezoneCity(timezone) }),
    !cost && t('energy.calculation.noTariff'),
  ].filter((note) => typeof note === 'string');

  function formatBaselineDetail(): string {
    if (todayKwh === null) {
      return t('energy.calculation.baselineDays', { daily, count });
    }
    return count === 1
      ? t('energy.calculation.baselineToday', { daily })
      : t('energy.calculation.baselineDaysAndToday', {
          days: t('energy.calculation.baselineDays', { daily, count: count - 1 }),
          today: formatEnergy(todayKwh, FRACTION_DIGITS),
        });
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('energy.calculation.title')}
      subtitle={formatPeriod(query.period, report, today, t)}
    >
      <View>
        <CalculationRow
          title={t('energy.calculation.baseline')}
          subtitle={formatBaselineDetail()}
          value={formatEnergy(baselineKwh, FRACTION_DIGITS)}
        />
        <CalculationRow
          title={t('energy.calculation.used')}
          subtitle={t('energy.calculation.usedDetail')}
          value={formatEnergy(comparedKwh, FRACTION_DIGITS)}
        />
        <CalculationRow
          title={t(`energy.${outcome}.result`)}
          subtitle={t('energy.calculation.percentDetail', {
            difference: formatNumber(kwh, FRACTION_DIGITS),
            baseline: formatNumber(baselineKwh, FRACTION_DIGITS),
            percent: formatNumber(percent, FRACTION_DIGITS),
          })}
          value={formatEnergy(kwh, FRACTION_DIGITS)}
        />
        {cost && tariff ? (
          <CalculationRow
            title={t(`energy.${outcome}.costResult`)}
            subtitle={t('energy.calculation.costDetail', {
              difference: formatEnergy(kwh, FRACTION_DIGITS),
              tariff: formatNumber(tariff, TARIFF_FRACTION_DIGITS),
              currency: cost.currency,
            })}
            value={formatMoney(cost.amount, cost.currency)}
          />
        ) : null}
      </View>
      {notes.map((note) => (
        <Text key={note} variant="caption" color="muted">
          {note}
        </Text>
      ))}
    </Sheet>
  );
}
