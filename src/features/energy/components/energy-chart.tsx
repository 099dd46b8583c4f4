import { useTranslation } from 'react-i18next';

import type { EnergyPoint } from '@/api/generated';
import { BarChart, type ChartBar } from '@/components/charts';
import { useFormatEnergy } from '@/features/energy/hooks/use-format-energy';
import { formatPeriod } from '@/features/energy/periods';
import type { ReportProps } from '@/features/energy/report';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { useNumberFormatters } from '@/lib/number-format';
import { formatSiteTime, useNowSelector } from '@/lib/time';

const AXIS_FORMATS = { day: 'HH', week: 'ddd', month: 'D' };

export function EnergyChart({ siteId, report, query: { period, meterId } }: ReportProps) {
  const { t } = useTranslation();
  const { formatKwh } = useNumberFormatters();
  const formatEnergy = useFormatEnergy();
  const { today } = useSiteClock(siteId);
  const startedPointCount = useNowSelector(
    (now) => report.series.filter((point) => Date.parse(point.start) <= now).length,
  );

  function formatPoint({ kwh, isPartial, baselineKwh }: EnergyPoint, isOpen: boolean): string {
    if (kwh === null) {
      return t(isOpen ? 'energy.chart.future' : 'common.chart.missing');
    }
    const energy = formatEnergy(kwh);
    if (isOpen || isPartial) {
      return t(isOpen ? 'energy.chart.soFar' : 'energy.chart.partial', { energy });
    }
    return baselineKwh === null
      ? energy
      : t('energy.chart.withBaseline', { value: energy, baseline: formatKwh(baselineKwh) });
  }

  function buildBar(point: EnergyPoint, index: number): ChartBar {
    // An open interval is the current one or a later one.
    const isOpen = report.isSoFar && index >= startedPointCount - 1;
    return {
      value: point.kwh,
      axisLabel: formatSiteTime(point.start, AXIS_FORMATS[period]),
      title: formatSiteTime(point.start, period === 'day' ? undefined : t('energy.dayFormat')),
      valueText: formatPoint(point, isOpen),
      isPartial: point.isPartial,
      isFuture: isOpen && point.kwh === null,
    };
  }

  return (
    <BarChart
      key={`${period}-${report.firstDate}`}
      label={t('energy.chart.label', { period: formatPeriod(period, report, today, t) })}
      bars={report.series.map(buildBar)}
      // The baseline is the site's daily total, so it applies neither to an hour nor to one meter.
      baseline={period === 'day' || meterId ? null : report.baseline.kwhPerDay}
      formatTick={formatKwh}
    />
  );
}
