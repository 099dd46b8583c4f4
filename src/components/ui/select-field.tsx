import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { FieldMessage, type FieldMessageProps } from './field-message';
import { fieldVariants } from './field-variants';
import { Icon } from './icon';
import { OptionSheet, type OptionSheetProps } from './option-sheet';
import { Text } from './text';

export type SelectFieldProps<Value extends string> = FieldMessageProps &
  Pick<OptionSheetProps<Value>, 'options' | 'value' | 'onChange' | 'searchPlaceholder'> & {
    label: string;
    /** Shown while `value` matches no option. */
    placeholder?: string;
    isDisabled?: boolean;
    className?: string;
  };

/** A field that opens its `options` in a sheet. */
export function SelectField<Value extends string>({
  label,
  placeholder,
  error,
  hint,
  isDisabled,
  className,
  ...sheetProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  const valueText = selectedOption?.label ?? placeholder;

  return (
    <View className={className}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        aria-expanded={isOpen}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        className={fieldVariants({
          isInvalid: Boolean(error),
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
            color={selectedOption ? 'foreground' : 'muted'}
            numberOfLines={1}
            className="text-[16px] leading-[22px]"
          >
            {valueText}
          </Text>
        </View>
        <Icon name="chevron-down" color="muted" />
      </Pressable>
      <FieldMessage error={error} hint={hint} />
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </View>
  );
}
