import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, OptionSheet, Spinner, Text } from '@/components/ui';
import type { EnergyQuery } from '@/features/energy/hooks/use-energy';
import { formatPeriod, isCurrentPeriod } from '@/features/energy/periods';
import { findMeter, type ReportProps } from '@/features/energy/report';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';

type StepButtonProps = {
  icon: 'chevron-left' | 'chevron-right';
  label: string;
  /** A day of the adjacent period, or null if there is none. */
  date: string | null;
  onSelect: (date: string) => void;
};

function StepButton({ date, onSelect, ...props }: StepButtonProps) {
  return date === null ? (
    <IconButton {...props} variant="ghost" isDisabled className="bg-transparent opacity-30" />
  ) : (
    <IconButton {...props} variant="ghost" onPress={() => onSelect(date)} />
  );
}

export type PeriodNavigatorProps = ReportProps & {
  isLoading: boolean;
  onQueryChange: (query: EnergyQuery) => void;
};

/** The report's period between Previous and Next buttons. Pressing it opens the meter picker. */
export function PeriodNavigator({
  siteId,
  report,
  query,
  isLoading,
  onQueryChange,
}: PeriodNavigatorProps) {
  const { t } = useTranslation();
  const { today } = useSiteClock(siteId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { period, meterId } = query;
  const meterName = meterId
    ? (findMeter(report, meterId)?.name ?? t('energy.meters.removed'))
    : t('energy.meters.all');
  const title = t('energy.scope', { period: formatPeriod(period, report, today, t), meterName });

  return (
    <View className="-mx-3 -my-2 flex-row items-center">
      <StepButton
        icon="chevron-left"
        label={t(`energy.periods.${period}.previous`)}
        date={report.previousDate}
        onSelect={(date) => onQueryChange({ ...query, date })}
      />
      <Pressable
        role="button"
        aria-label={title}
        aria-busy={isLoading}
        accessibilityHint={t('energy.meters.pickerHint')}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-1 active:opacity-70"
      >
        <Text aria-live="polite" variant="label" numberOfLines={2} className="shrink text-center">
          {title}
        </Text>
        {isLoading ? <Spinner /> : <Icon name="chevron-down" color="muted" />}
      </Pressable>
      <StepButton
        icon="chevron-right"
        label={t(`energy.periods.${period}.next`)}
        date={report.nextDate}
        onSelect={(date) =>
          onQueryChange({ ...query, date: isCurrentPeriod(period, date, today) ? undefined : date })
        }
      />
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('energy.meters.pickerTitle')}
        options={[
          { value: '', label: t('energy.meters.all') },
          ...report.meters.map((meter) => ({
            value: meter.id,
            label: meter.name,
            description: meter.isSubMeter ? t('energy.meters.subMeter') : undefined,
          })),
        ]}
        value={meterId ?? ''}
        onChange={(value) => onQueryChange({ ...query, meterId: value || undefined })}
      />
    </View>
  );
}
