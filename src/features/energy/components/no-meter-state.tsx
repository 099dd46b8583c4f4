import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DeviceImage, EmptyState } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

export function NoMeterState({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      artwork={<DeviceImage type="meter" size={132} />}
      title={t('energy.noMeter.title')}
      message={t('energy.noMeter.message')}
      action={{
        label: t('energy.noMeter.action'),
        icon: 'plus',
        isDisabled: !isOnline,
        onPress: () => navigation.navigate('AddDevice', { siteId, type: 'meter' }),
      }}
    />
  );
}
