import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { HistoryPoint } from '@/api/generated';
import { getDeviceHistoryOptions } from '@/api/generated/@tanstack/react-query.gen';
import { LineChart } from '@/components/charts';
import { QueryView } from '@/components/query-view';
import { Card, Skeleton, SkeletonGroup, StatRow, Text } from '@/components/ui';
import {
  computeStatistics,
  HISTORY_SERIES,
  type SeriesKind,
} from '@/features/device-detail/history-series';
import { useIsOnline } from '@/lib/connection';
import { useNumberFormatters } from '@/lib/number-format';
import { formatSiteTime } from '@/lib/time';

const POLL_INTERVAL_MS = 60_000;
const AXIS_TIMES = ['00:00', '06:00', '12:00', '18:00'];
const TICK_FRACTION_DIGITS = 3;

function HistoryChart({ history, kind }: { history: HistoryPoint[]; kind: SeriesKind }) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormatters();
  const { color, scale, fractionDigits, isZeroBased, aggregate } = HISTORY_SERIES[kind];
  const formatValue = (value: number) =>
    t(`deviceDetail.history.values.${kind}`, { value: formatNumber(value, fractionDigits) });
  const points = history.map((point) => {
    const value = point.value === null ? null : point.value * scale;
    const time = formatSiteTime(point.start);
    return {
      value,
      title: time,
      valueText: value === null ? t('common.chart.missing') : formatValue(value),
      axisLabel: AXIS_TIMES.includes(time) ? time : null,
    };
  });
  const values = points.flatMap(({ value }) => value ?? []);

  if (values.length === 0) {
    return <Text color="muted">{t('deviceDetail.history.empty')}</Text>;
  }

  const statistics = computeStatistics(values);
  const stats = (['low', aggregate, 'high'] as const).map((name) => ({
    label: t(`deviceDetail.history.stats.${name}`),
    value: formatValue(statistics[name]),
  }));
  const title = t(`deviceDetail.history.series.${kind}`);
  const statsText = stats.map(({ label, value }) => `${label} ${value}`).join(', ');

  return (
    <>
      <LineChart
        label={t('deviceDetail.history.summary', { title, stats: statsText })}
        seriesName={title}
        points={points}
        color={color}
        isZeroBased={isZeroBased}
        formatTick={(tick) => formatNumber(tick, TICK_FRACTION_DIGITS)}
      />
      <StatRow stats={stats} />
    </>
  );
}

export function HistoryCard({ deviceId, kind }: { deviceId: string; kind: SeriesKind }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const historyQuery = useQuery({
    ...getDeviceHistoryOptions({ path: { deviceId } }),
    refetchOnMount: 'always',
    refetchInterval: isFocused && isOnline && POLL_INTERVAL_MS,
  });

  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        {t('deviceDetail.history.title')}
      </Text>
      <QueryView
        query={historyQuery}
        skeleton={
          <SkeletonGroup>
            <Skeleton className="h-61" />
          </SkeletonGroup>
        }
      >
        {(history) => <HistoryChart history={history} kind={kind} />}
      </QueryView>
    </Card>
  );
}
