import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Door } from '@/api/generated';
import { Button, Icon, Text } from '@/components/ui';
import { tv } from '@/components/ui/variants';
import type { DoorControl } from '@/features/access/hooks/use-open-door';

const unlockedVariants = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full bg-success-surface',
  variants: { size: { regular: 'min-h-13 px-6', small: 'min-h-11 px-4' } },
});

type OpenDoorButtonProps = { door: Door; control: DoorControl; size?: 'regular' | 'small' };

export function OpenDoorButton({ door, control, size = 'small' }: OpenDoorButtonProps) {
  const { t } = useTranslation();
  const { phase } = control;
  const label = t(`access.button.${phase}`);
  const accessibleLabel = t(`access.buttonLabel.${phase}`, { name: door.name });

  if (phase === 'unlocked') {
    return (
      <View
        accessible
        role="status"
        aria-label={accessibleLabel}
        className={unlockedVariants({ size })}
      >
        <Icon name="check" color="success" />
        <Text variant="label" color="success">
          {label}
        </Text>
      </View>
    );
  }
  // The button stays enabled outside the user's hours, because the server decides.
  return (
    <Button
      label={label}
      aria-label={accessibleLabel}
      size={size}
      variant={door.access.isAllowed ? 'primary' : 'secondary'}
      icon={door.access.isAllowed ? 'lock-open-variant-outline' : 'clock-outline'}
      isLoading={phase === 'opening'}
      isDisabled={control.isDisabled}
      onPress={control.openDoor}
    />
  );
}
