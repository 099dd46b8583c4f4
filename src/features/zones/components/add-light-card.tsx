import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { DeviceImage, ListGroup, ListRow } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

export function AddLightCard({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <ListGroup>
      <ListRow
        title={t('zones.lights.emptyTitle')}
        subtitle={t('zones.lights.emptyMessage')}
        leading={<DeviceImage type="light" size={56} />}
        onPress={() => navigation.navigate('AddDevice', { siteId: zone.siteId, zoneId: zone.id })}
        isDisabled={!isOnline}
      />
    </ListGroup>
  );
}
