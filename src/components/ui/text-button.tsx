import { Pressable } from 'react-native';

import { Spinner } from './spinner';
import { Text, type TextColor } from './text';

export type TextAction = {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one `label`. */
  'aria-label'?: string;
  onPress: () => void;
  isDisabled?: boolean;
  isLoading?: boolean;
};

type TextButtonProps = TextAction & { color: TextColor; variant: 'label' | 'captionStrong' };

/** The inline action of a banner or a section header. */
export function TextButton({
  label,
  'aria-label': accessibilityLabel,
  onPress,
  isDisabled = false,
  isLoading = false,
  color,
  variant,
}: TextButtonProps) {
  const isInactive = isDisabled || isLoading;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isInactive}
      onPress={onPress}
      className="min-h-11 min-w-11 flex-row items-center justify-end gap-2 active:opacity-70"
    >
      {isLoading && <Spinner />}
      <Text variant={variant} color={isInactive ? 'muted' : color}>
        {label}
      </Text>
    </Pressable>
  );
}
