import { Pressable, View } from 'react-native';

import { fieldVariants } from './field-variants';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type FieldButtonProps = {
  label: string;
  valueText: string | undefined;
  /** Shown while `valueText` is undefined. */
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  isExpanded: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
};

/** A field that shows its value and opens a picker. */
export function FieldButton({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  isExpanded,
  isInvalid,
  isDisabled,
}: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText ?? placeholder}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      className={fieldVariants({
        isInvalid,
        isDisabled,
        className: 'gap-1 py-2 pr-3 pl-4 active:opacity-70',
      })}
    >
      <View className="flex-1">
        <Text variant="caption" color="muted" numberOfLines={1}>
          {label}
        </Text>
        <Text
          variant="label"
          color={valueText === undefined ? 'muted' : 'foreground'}
          numberOfLines={1}
          className="text-[16px] leading-[22px]"
        >
          {valueText ?? placeholder}
        </Text>
      </View>
      <Icon name={icon} color="muted" />
    </Pressable>
  );
}
