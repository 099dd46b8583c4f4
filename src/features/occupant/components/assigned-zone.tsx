import { useTranslation } from 'react-i18next';

import { Banner, Skeleton } from '@/components/ui';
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
  return zone ? <ZoneCard zone={zone} caption={t('occupant.zone.caption')} /> : null;
}
