import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Spinner, Text } from '@/components/ui';
import { type HardwareStatus, StatusBadge } from '@/features/devices/components/status-badge';

type EnrollmentResultSheetProps = {
  title: string;
  name: string;
  image: ReactNode;
  status: HardwareStatus;
  message: string;
};

export function EnrollmentResultSheet({
  title,
  name,
  image,
  status,
  message,
}: EnrollmentResultSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function closeScreen() {
    // The sheet accepts taps while it animates out, and a second one would pop another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={closeScreen}
      footer={<Button label={t('devices.result.done')} onPress={closeScreen} />}
    >
      <View className="items-center gap-2 pb-3">
        <View className="rounded-sheet bg-fill p-3">{image}</View>
        <Text variant="heading" className="max-w-full text-center">
          {name}
        </Text>
        <View className="flex-row items-center gap-2">
          {(status === 'pending' || status === 'waiting') && <Spinner color="info" />}
          <StatusBadge status={status} />
        </View>
        <Text aria-live="polite" color="muted" className="min-h-10 text-center">
          {message}
        </Text>
      </View>
    </Sheet>
  );
}
