import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Skeleton, Text, ZoneArtwork } from '@/components/ui';
import { ZoneCard } from '@/features/zones/components/zone-card';
import { useZones } from '@/features/zones/hooks/use-zones';

/** An occupant's zone list holds at most the assigned zone. */
export function AssignedZone({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const { data: zones, isPending, refetch } = useZones(siteId);

  if (isPending) {
    return <Skeleton className="h-33 rounded-card" />;
  }
  // The full-height failure state of QueryView would push the doors off the screen.
  if (!zones) {
    return (
      <Banner
        message={t('occupant.zone.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  const [zone] = zones;
  return zone ? (
    <ZoneCard zone={zone} caption={t('occupant.zone.caption')} />
  ) : (
    <Card className="flex-row items-center gap-2 py-2.5 pr-2">
      <View className="flex-1">
        <Text variant="heading">{t('occupant.zone.emptyTitle')}</Text>
        <Text variant="caption" color="muted">
          {t('occupant.zone.emptyMessage')}
        </Text>
      </View>
      <ZoneArtwork kind="empty" width={96} level={0} />
    </Card>
  );
}
