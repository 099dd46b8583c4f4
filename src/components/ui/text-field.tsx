import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { FieldMessage, type FieldMessageProps } from './field-message';
import { fieldVariants } from './field-variants';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';
import { Text } from './text';

export type TextFieldProps = InputProps & FieldMessageProps & { label: string };

/** A filled field with its label inside. `secureTextEntry` adds a button that reveals the text. */
export function TextField({
  label,
  error,
  hint,
  secureTextEntry,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View className={className}>
      <View
        className={fieldVariants({
          isFocused,
          isInvalid: Boolean(error),
          isDisabled: props.readOnly || props.editable === false,
        })}
      >
        <View className="flex-1">
          <Text aria-hidden variant="caption" color="muted" numberOfLines={1} className="px-4 pt-2">
            {label}
          </Text>
          {/* The input overlaps the label, so that a tap anywhere in the field focuses it. */}
          <Input
            aria-label={label}
            accessibilityHint={error ?? hint}
            secureTextEntry={secureTextEntry && !isRevealed}
            className={cn(
              '-mt-6.5 min-h-14 px-4 pt-6.5 pb-1.5 text-[16px] text-foreground outline-0',
              props.value ? 'font-semibold' : 'font-medium',
            )}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
        </View>
        {secureTextEntry && (
          <IconButton
            variant="ghost"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            className="mr-1"
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
