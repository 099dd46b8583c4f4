import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Card, type Stat, StatRow } from '@/components/ui';
import { useDevices } from '@/features/devices/hooks/use-devices';
import { useEnergy } from '@/features/energy/hooks/use-energy';
import { useSite } from '@/features/sites/hooks/use-site';
import { buildSavingsStat, buildTodayStat } from '@/features/zones/energy-stats';
import { useIsCompactLayout } from '@/features/zones/hooks/use-is-compact-layout';
import { filterZones } from '@/features/zones/zone-filters';
import { useNumberFormatters } from '@/lib/number-format';

/** Returns null for a site without a meter. The site's summary is used until the report loads. */
function useEnergyStats(siteId: string): Stat[] | null {
  const { t } = useTranslation();
  const formatters = useNumberFormatters();
  const { data: site } = useSite(siteId);
  const { data: report } = useEnergy(siteId, { period: 'day' });
  const todayKwh = report ? report.actualKwh : (site?.summary?.todayKwh ?? null);
  const hasMeter = report ? report.meters.length > 0 : todayKwh !== null;

  return hasMeter
    ? [buildTodayStat(todayKwh, formatters, t), buildSavingsStat(report, formatters, t)]
    : null;
}

function useDeviceStat(siteId: string): Stat {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  // A zone's counts do not distinguish online devices from pending ones.
  const { data: devices } = useDevices(siteId);

  return {
    label: t(isCompact ? 'zones.summary.devicesOnlineShort' : 'zones.summary.devicesOnline'),
    value: devices
      ? t('zones.summary.ratio', {
          count: devices.filter((device) => device.state === 'online').length,
          total: devices.length,
        })
      : t('zones.summary.unknown'),
  };
}

export function ZoneSummary({ siteId, zones }: { siteId: string; zones: Zone[] }) {
  const { t } = useTranslation();
  const energyStats = useEnergyStats(siteId);
  const deviceStat = useDeviceStat(siteId);

  const buildZoneStat = (filter: 'lit' | 'occupied'): Stat => ({
    label: t(`zones.summary.${filter}`),
    value: t('zones.summary.ratio', {
      count: filterZones(zones, filter).length,
      total: zones.length,
    }),
  });
  const stats = energyStats
    ? [...energyStats, buildZoneStat('occupied')]
    : [buildZoneStat('lit'), buildZoneStat('occupied'), deviceStat];

  return (
    <Card className="px-0 py-3.5">
      <StatRow stats={stats} />
    </Card>
  );
}
