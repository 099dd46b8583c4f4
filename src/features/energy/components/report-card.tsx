import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Banner, Card, DeviceImage, EmptyState } from '@/components/ui';
import { EnergyChart } from '@/features/energy/components/energy-chart';
import {
  PeriodNavigator,
  type PeriodNavigatorProps,
} from '@/features/energy/components/period-navigator';
import { ReportHeadline } from '@/features/energy/components/report-headline';
import { SavingsSummary } from '@/features/energy/components/savings-summary';
import { getSavings, type ReportProps } from '@/features/energy/report';

function ReportFigures(props: ReportProps) {
  const { t } = useTranslation();
  const { report, query } = props;
  const savings = getSavings(report);

  if (report.actualKwh === null) {
    const periodState = report.isSoFar ? 'current' : 'past';
    return (
      <EmptyState
        artwork={<DeviceImage type="meter" size={96} />}
        title={t(`energy.noData.${periodState}.title`)}
        message={t(`energy.noData.${periodState}.message`)}
      />
    );
  }
  return (
    <>
      <View>
        <ReportHeadline report={report} />
        <EnergyChart {...props} />
      </View>
      {savings && <SavingsSummary {...props} savings={savings} />}
      {!savings && report.baseline.kwhPerDay !== null && (
        <Banner
          tone="neutral"
          icon="information-outline"
          message={t(query.meterId ? 'energy.notes.singleMeter' : 'energy.notes.noCompleteDay')}
        />
      )}
    </>
  );
}

export function ReportCard({ isLoading, onQueryChange, ...reportProps }: PeriodNavigatorProps) {
  return (
    <Card className="gap-2">
      <PeriodNavigator {...reportProps} isLoading={isLoading} onQueryChange={onQueryChange} />
      <View className={cn('gap-3', isLoading && 'opacity-50')}>
        <ReportFigures {...reportProps} />
      </View>
    </Card>
  );
}
