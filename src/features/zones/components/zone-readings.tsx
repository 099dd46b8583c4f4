import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { type Stat, StatRow } from '@/components/ui';
import { formatElapsedTime, useNowSelector } from '@/lib/time';

export function ZoneReadings({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { occupancy, occupancySince } = zone;
  const isOccupancyKnown = occupancy === 'occupied' || occupancy === 'empty';
  const occupancyLabel = useNowSelector((now) =>
    isOccupancyKnown && occupancySince
      ? t('zones.readings.duration', { duration: formatElapsedTime(occupancySince, now, t) })
      : t('zones.readings.occupancy'),
  );

  const occupancyStat: Stat = {
    value: t(`zones.occupancy.${occupancy}`),
    label: occupancyLabel,
    color: isOccupancyKnown ? 'foreground' : 'muted',
  };

  function buildSensorStat(kind: 'temperature' | 'lux', value: number | null): Stat {
    const label = t(`zones.readings.${kind}`);
    return value === null
      ? { label, value: t('zones.readings.missing'), color: 'muted' }
      : { label, value: t(`zones.readings.${kind}Value`, { value }) };
  }

  return (
    <StatRow
      stats={[
        occupancyStat,
        buildSensorStat('temperature', zone.temperatureC),
        buildSensorStat('lux', zone.lux),
      ]}
    />
  );
}
