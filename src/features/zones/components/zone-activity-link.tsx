import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { IconTile, ListGroup, ListRow } from '@/components/ui';

export function ZoneActivityLink({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        title={t('zones.activity.title')}
        subtitle={t('zones.activity.hint')}
        leading={<IconTile icon="history" />}
        onPress={() =>
          navigation.navigate('ZoneActivity', { siteId: zone.siteId, zoneId: zone.id })
        }
      />
    </ListGroup>
  );
}
