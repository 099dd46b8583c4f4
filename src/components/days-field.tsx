import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { FieldMessage, REGULAR_LAYOUT_MIN_WIDTH, Text, toggleValue } from '@/components/ui';
import { playSelectionHaptic } from '@/lib/haptics';
import { formatWeekday } from '@/lib/time';
import { WEEK_DAYS } from '@/lib/time-window';

type DaysFieldProps = {
  days: readonly number[];
  onChange: (days: number[]) => void;
  error?: string;
};

export function DaysField({ days, onChange, error }: DaysFieldProps) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < REGULAR_LAYOUT_MIN_WIDTH;

  function toggleDay(day: number) {
    playSelectionHaptic();
    onChange(toggleValue(days, day).sort());
  }

  return (
    <View>
      {/* On a narrow phone the row extends into the gutters, to keep seven 44-point targets. */}
      <View
        role="group"
        aria-label={t('time.fields.days')}
        className="w-full min-w-77 flex-row justify-between self-center"
      >
        {WEEK_DAYS.map((day) => {
          const isSelected = days.includes(day);

          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day, 'long')}
              aria-checked={isSelected}
              onPress={() => toggleDay(day)}
              className={cn('size-11 active:opacity-70', isNarrow ? 'p-1' : 'p-px')}
            >
              <View
                className={cn(
                  'flex-1 items-center justify-center rounded-full',
                  isSelected ? 'bg-foreground' : 'bg-fill',
                )}
              >
                <Text variant="captionStrong" color={isSelected ? 'inverse' : 'foreground'}>
                  {formatWeekday(day, 'narrow')}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}
