import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text, ZoneArtwork } from '@/components/ui';
import { useZones } from '@/features/zones/hooks/use-zones';

/** Renders only for an occupant who has no assigned zone. */
export function NoZoneCard({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const { data: zones } = useZones(siteId);

  if (zones?.length !== 0) {
    return null;
  }
  return (
    <Card className="flex-row items-center gap-2 py-2.5 pr-2">
      <View className="flex-1">
        <Text variant="label">{t('occupant.zone.emptyTitle')}</Text>
        <Text variant="caption" color="muted">
          {t('occupant.zone.emptyMessage')}
        </Text>
      </View>
      <ZoneArtwork kind="empty" width={96} level={0} />
    </Card>
  );
}
