import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type ScrollView } from 'react-native';

import type { EnergyReport } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  Button,
  Screen,
  ScreenScrollView,
  SegmentedControl,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { BaselineCard } from '@/features/energy/components/baseline-card';
import { ExportEnergyButton } from '@/features/energy/components/export-energy-button';
import { MeterList } from '@/features/energy/components/meter-list';
import { NoMeterState } from '@/features/energy/components/no-meter-state';
import { ReportCard } from '@/features/energy/components/report-card';
import { useEnergySelection } from '@/features/energy/hooks/use-energy-selection';
import { OccupancyHeatmapCard } from '@/features/heatmap/components/occupancy-heatmap-card';
import { SiteTabHeader } from '@/features/sites/components/site-tab-header';
import type { SiteTabProps } from '@/lib/navigation';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

const PERIODS = ['day', 'week', 'month'] as const;

export function EnergyScreen({ route }: Pick<SiteTabProps<'Energy'>, 'route'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const { result, selectedQuery, displayedQuery: query, selectQuery } = useEnergySelection(siteId);
  const refreshProps = usePullToRefresh();
  const scrollViewRef = useRef<ScrollView>(null);
  const isFiltered = Boolean(query.date ?? query.meterId);

  function selectMeter(meterId: string | undefined) {
    selectQuery({ ...selectedQuery, meterId });
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function renderReport(report: EnergyReport) {
    const hasMeters = report.meters.length > 0;
    return (
      <>
        {hasMeters || isFiltered || report.previousDate ? (
          <ReportCard
            siteId={siteId}
            report={report}
            query={query}
            isLoading={result.isPlaceholderData}
            onQueryChange={selectQuery}
          />
        ) : null}
        {!hasMeters && !isFiltered && <NoMeterState siteId={siteId} />}
        {hasMeters && report.baseline.kwhPerDay === null && (
          <BaselineCard siteId={siteId} baseline={report.baseline} />
        )}
        <OccupancyHeatmapCard
          siteId={siteId}
          period={selectedQuery.period}
          date={selectedQuery.date}
        />
        {hasMeters && (
          <MeterList meters={report.meters} selectedId={query.meterId} onSelect={selectMeter} />
        )}
      </>
    );
  }

  return (
    <Screen>
      <SiteTabHeader
        siteId={siteId}
        title={t('energy.title')}
        actions={
          result.data &&
          result.data.actualKwh !== null && (
            <ExportEnergyButton siteId={siteId} report={result.data} query={query} />
          )
        }
      />
      <ScreenScrollView ref={scrollViewRef} refreshControl={<RefreshControl {...refreshProps} />}>
        <OfflineBanner />
        <SegmentedControl
          label={t('energy.period')}
          options={PERIODS.map((value) => ({ value, label: t(`energy.periods.${value}.label`) }))}
          value={selectedQuery.period}
          onChange={(period) => selectQuery({ period, meterId: selectedQuery.meterId })}
        />
        <QueryView
          query={result}
          skeleton={
            <SkeletonGroup className="gap-3">
              <Skeleton className="h-104 rounded-card" />
              <Skeleton className="h-56 rounded-card" />
            </SkeletonGroup>
          }
        >
          {renderReport}
        </QueryView>
        {!result.data && isFiltered && (
          <Button
            variant="card"
            label={t(query.date ? `energy.periods.${query.period}.reset` : 'energy.meters.showAll')}
            onPress={() => selectQuery({ period: query.period })}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
