import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { Icon } from './icon';
import { Text } from './text';

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
  /** Hidden terms that a search also matches. */
  keywords?: readonly string[];
};

type OptionRowProps = { option: Option; isSelected: boolean; onPress: () => void };

export function OptionRow({ option, isSelected, onPress }: OptionRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        'min-h-13 flex-row items-center gap-3 rounded-field px-4 py-2 active:bg-fill',
        isSelected && 'bg-success-surface',
      )}
    >
      <View className="flex-1">
        <Text variant="label">{option.label}</Text>
        {option.description ? (
          <Text variant="caption" color="muted">
            {option.description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="check" color="success" />}
    </Pressable>
  );
}
