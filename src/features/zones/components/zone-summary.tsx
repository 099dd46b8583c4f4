import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Card, StatRow } from '@/components/ui';
import { useDevices } from '@/features/devices/hooks/use-devices';
import { useIsCompactLayout } from '@/features/zones/hooks/use-is-compact-layout';
import { filterZones } from '@/features/zones/zone-filters';

export function ZoneSummary({ siteId, zones }: { siteId: string; zones: Zone[] }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  // A zone's counts do not distinguish online devices from pending ones.
  const { data: devices } = useDevices(siteId);

  const zoneStats = (['lit', 'occupied'] as const).map((filter) => ({
    label: t(`zones.summary.${filter}`),
    value: t('zones.summary.ratio', {
      count: filterZones(zones, filter).length,
      total: zones.length,
    }),
  }));
  const deviceStat = {
    label: t(isCompact ? 'zones.summary.devicesOnlineShort' : 'zones.summary.devicesOnline'),
    value: devices
      ? t('zones.summary.ratio', {
          count: devices.filter((device) => device.state === 'online').length,
          total: devices.length,
        })
      : t('zones.summary.unknown'),
  };

  return (
    <Card className="px-0 py-3.5">
      <StatRow stats={[...zoneStats, deviceStat]} />
    </Card>
  );
}
