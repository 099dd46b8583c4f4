import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Banner } from '@/components/ui';
import { type SensorType, useSensorStatus } from '@/features/automation/hooks/use-sensor-status';
import { useIsOnline } from '@/lib/connection';

/** Explains why the zone has no working sensor of `type`. Renders nothing if it has one. */
export function SensorNotice({ zone, type }: { zone: Zone; type: SensorType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const status = useSensorStatus(zone, type);
  if (status === undefined || status === 'online') {
    return null;
  }

  const addAction = {
    label: t('automation.addSensor'),
    onPress: () => navigation.navigate('AddDevice', { siteId: zone.siteId, zoneId: zone.id }),
    isDisabled: !isOnline,
  };

  return (
    <Banner
      tone={status === 'offline' ? 'warning' : 'info'}
      message={t(`automation.sensors.${type}.${status}`)}
      action={status === 'missing' ? addAction : undefined}
    />
  );
}
