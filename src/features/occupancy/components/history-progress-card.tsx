import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Card, Text } from '@/components/ui';
import { CardHeading } from '@/features/occupancy/components/card-heading';

type HistoryProgressCardProps = { historyDays: number; minHistoryDays: number };

export function HistoryProgressCard({ historyDays, minHistoryDays }: HistoryProgressCardProps) {
  const { t } = useTranslation();
  const progressText = t('occupancy.suggestions.progress.value', { historyDays, minHistoryDays });

  return (
    <Card className="gap-4">
      <CardHeading
        icon="chart-timeline-variant"
        tone="secondary"
        title={t('occupancy.suggestions.progress.title')}
        subtitle={t('occupancy.suggestions.progress.message', { count: minHistoryDays })}
      />
      <View
        accessible
        role="progressbar"
        aria-label={progressText}
        aria-valuemin={0}
        aria-valuemax={minHistoryDays}
        aria-valuenow={historyDays}
        className="flex-row items-center gap-1"
      >
        {Array.from({ length: minHistoryDays }, (_day, index) => (
          <View
            key={index}
            className={cn(
              'h-2 flex-1 rounded-full',
              index < historyDays ? 'bg-chart-violet' : 'bg-fill',
            )}
          />
        ))}
        <Text variant="captionStrong" isTabular className="pl-2">
          {progressText}
        </Text>
      </View>
    </Card>
  );
}
