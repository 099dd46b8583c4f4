import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Icon, Text } from '@/components/ui';

type FilterChipProps = {
  label: string;
  /** The text of the selected value, or undefined while the filter is not set. */
  value: string | undefined;
  onPress: () => void;
  onClear: () => void;
};

/** A chip that opens a filter's sheet, with a clear button while the filter is set. */
export function FilterChip({ label, value, onPress, onClear }: FilterChipProps) {
  const { t } = useTranslation();
  const isSet = value !== undefined;

  return (
    <View className="flex-row">
      <View
        className={cn(
          'absolute inset-x-0 inset-y-1 rounded-full',
          isSet ? 'bg-foreground' : 'bg-card',
        )}
      />
      <Pressable
        role="button"
        aria-label={isSet ? t('access.filters.selected', { label, value }) : label}
        onPress={onPress}
        className={cn(
          'min-h-11 min-w-11 flex-row items-center pl-2.5 active:opacity-70',
          isSet ? 'pl-3.5' : 'pr-1.5',
        )}
      >
        <Text
          variant="captionStrong"
          color={isSet ? 'inverse' : 'foreground'}
          numberOfLines={1}
          className="max-w-44"
        >
          {value ?? label}
        </Text>
        {!isSet && <Icon name="chevron-down" size={16} color="muted" />}
      </Pressable>
      {isSet && (
        <Pressable
          role="button"
          aria-label={t('access.filters.clear', { label })}
          onPress={onClear}
          className="w-11 items-center justify-center active:opacity-70"
        >
          <Icon name="close-circle" size={18} color="inverse" />
        </Pressable>
      )}
    </View>
  );
}
