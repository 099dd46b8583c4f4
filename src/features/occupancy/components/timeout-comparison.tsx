import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { TimeoutOption, ZoneSuggestions } from '@/api/generated';
import { Text } from '@/components/ui';

type ValueBarProps = { label: string; fraction: number; colorClassName: string };

function ValueBar({ label, fraction, colorClassName }: ValueBarProps) {
  return (
    <View className="flex-1 gap-1">
      <Text variant="captionStrong" isTabular>
        {label}
      </Text>
      <View className="h-2 rounded-full bg-fill-strong/40">
        <View
          className={cn('h-2 rounded-full', colorClassName)}
          style={{ width: `${fraction * 100}%` }}
        />
      </View>
    </View>
  );
}

type TimeoutComparisonProps = { suggestions: ZoneSuggestions; currentTimeoutMin: number };

/** A table of each replayed timeout's lit hours and retrigger count. */
export function TimeoutComparison({ suggestions, currentTimeoutMin }: TimeoutComparisonProps) {
  const { t } = useTranslation();
  const { timeoutOptions, suggestedTimeoutMin } = suggestions;
  const maxLitHours = Math.max(1, ...timeoutOptions.map((option) => option.litHours));
  const maxRetriggerCount = Math.max(1, ...timeoutOptions.map((option) => option.retriggerCount));

  function renderOption({ timeoutMin, litHours, retriggerCount }: TimeoutOption) {
    const isSuggested = timeoutMin === suggestedTimeoutMin;
    const hasTag = isSuggested || timeoutMin === currentTimeoutMin;
    const tag = t(`occupancy.timeout.${isSuggested ? 'suggested' : 'current'}`);
    const minutes = t('time.minutes', { minutes: timeoutMin });
    const timeout = hasTag ? `${minutes}, ${tag}` : minutes;
    const hours = t('occupancy.timeout.hours', { hours: litHours });
    const retriggers = t('occupancy.timeout.retriggers', { count: retriggerCount });

    return (
      <View
        key={timeoutMin}
        accessible
        role="img"
        aria-label={t('occupancy.timeout.option', { timeout, hours, retriggers })}
        className={cn(
          'min-h-13 flex-row items-center gap-3 rounded-field px-2.5',
          isSuggested && 'bg-success-surface',
        )}
      >
        <View className="w-1/4">
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {minutes}
          </Text>
          {hasTag && (
            <Text variant="micro" color={isSuggested ? 'success' : 'muted'}>
              {tag}
            </Text>
          )}
        </View>
        <ValueBar label={hours} fraction={litHours / maxLitHours} colorClassName="bg-chart-amber" />
        <ValueBar
          label={retriggers}
          fraction={retriggerCount / maxRetriggerCount}
          colorClassName="bg-chart-violet"
        />
      </View>
    );
  }

  return (
    <View className="-mx-2.5">
      <View aria-hidden className="flex-row items-end gap-3 px-2.5 pb-1">
        <View className="w-1/4" />
        <Text variant="micro" color="muted" className="flex-1">
          {t('occupancy.timeout.litHeading')}
        </Text>
        <Text variant="micro" color="muted" className="flex-1">
          {t('occupancy.timeout.retriggerHeading')}
        </Text>
      </View>
      {timeoutOptions.map(renderOption)}
    </View>
  );
}
