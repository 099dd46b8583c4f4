import { useState } from 'react';
import { View } from 'react-native';

import { FieldButton } from './field-button';
import { FieldMessage, type FieldMessageProps } from './field-message';
import { OptionSheet, type OptionSheetProps } from './option-sheet';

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

  return (
    <View className={className}>
      <FieldButton
        label={label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        isExpanded={isOpen}
        isInvalid={Boolean(error)}
        isDisabled={isDisabled}
      />
      <FieldMessage error={error} hint={hint} />
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </View>
  );
}
