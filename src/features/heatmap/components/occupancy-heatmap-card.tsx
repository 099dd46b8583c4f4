import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useZones } from '@/features/zones/hooks/use-zones';

import { HeatmapContent } from './heatmap-content';
import { ZoneFilter } from './zone-filter';
import type { HeatmapPeriod } from '../hooks/use-occupancy-heatmap';

type OccupancyHeatmapCardProps = {
  siteId: string;
  /** 'day' shows the week that contains `date`. */
  period: HeatmapPeriod | 'day';
  /** Any ISO 8601 date in the period. Defaults to the site's current date. */
  date?: string;
};

export function OccupancyHeatmapCard({ siteId, period, date }: OccupancyHeatmapCardProps) {
  const { t } = useTranslation();
  const [zoneId, setZoneId] = useState<string>();
  const sensorZones = useZones(siteId).data?.filter((zone) => zone.occupancy !== 'no_sensor');
  const selectedZone = sensorZones?.find((zone) => zone.id === zoneId);

  return (
    <Card>
      <View className="z-10 -my-2.5 min-h-11 flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="shrink">
          {t('heatmap.title')}
        </Text>
        {sensorZones && sensorZones.length > 0 && (
          <ZoneFilter zones={sensorZones} selectedZone={selectedZone} onChange={setZoneId} />
        )}
      </View>
      <HeatmapContent
        siteId={siteId}
        query={{ period: period === 'day' ? 'week' : period, date, zoneId: selectedZone?.id }}
        hasNoSensor={sensorZones?.length === 0}
      />
    </Card>
  );
}
