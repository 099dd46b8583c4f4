import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Zone } from '@/api/generated';
import { Badge, Card, Icon, type IconName, Text, ZoneArtwork } from '@/components/ui';
import { useZoneStatusText } from '@/features/zones/hooks/use-zone-status-text';
import { isZoneLit } from '@/features/zones/zone-filters';
import { MODE_APPEARANCES } from '@/features/zones/zone-modes';

const MAX_ARTWORK_WIDTH = 140;
/** The part of the window's width that the gutters and the text column need. */
const RESERVED_WIDTH = 236;

const OCCUPANCY_ICONS = {
  occupied: 'walk',
  empty: 'account-off-outline',
  unknown: 'account-question-outline',
} as const;

function StatusLine({ status }: { status: Zone['status'] }) {
  return (
    <Text variant="caption" color="muted" numberOfLines={2}>
      {useZoneStatusText(status)}
    </Text>
  );
}

function Metric({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View className="flex-row items-center gap-0.75">
      <Icon name={icon} size={15} color="muted" />
      <Text variant="captionStrong" isTabular aria-label={`${label} ${value}`}>
        {value}
      </Text>
    </View>
  );
}

function Metrics({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { lights, temperatureC, lux } = zone;

  if (lights.count === 0 && temperatureC === null && lux === null) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {lights.count > 0 && (
        <Metric
          icon="lightbulb-outline"
          label={t('zones.lights.title')}
          value={
            isZoneLit(zone)
              ? t('zones.lights.level', { level: lights.level })
              : t('zones.card.lightsOff')
          }
        />
      )}
      {temperatureC !== null && (
        <Metric
          icon="thermometer"
          label={t('zones.readings.temperature')}
          value={t('zones.card.temperature', { value: temperatureC })}
        />
      )}
      {lux !== null && (
        <Metric
          icon="white-balance-sunny"
          label={t('zones.readings.lux')}
          value={t('zones.readings.luxValue', { value: lux })}
        />
      )}
    </View>
  );
}

type ZoneCardProps = {
  zone: Zone;
  /** Omitted for a read-only card. */
  onOpen?: (zone: Zone) => void;
};

export const ZoneCard = memo(function ZoneCard({ zone, onOpen }: ZoneCardProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  return (
    <Card
      variant={isZoneLit(zone) ? 'lit' : 'plain'}
      onPress={onOpen && (() => onOpen(zone))}
      className="flex-row items-center gap-1 py-1.5 pr-1.5"
    >
      <View className="flex-1 gap-2.5 py-2">
        <View>
          <Text variant="heading" numberOfLines={2}>
            {zone.name}
          </Text>
          <StatusLine status={zone.status} />
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge label={t(`zones.modes.${zone.mode}`)} {...MODE_APPEARANCES[zone.mode]} />
          {zone.occupancy !== 'no_sensor' && (
            <Badge
              label={t(`zones.occupancy.${zone.occupancy}`)}
              icon={OCCUPANCY_ICONS[zone.occupancy]}
            />
          )}
          {zone.offlineDeviceCount > 0 && (
            <Badge
              label={t('zones.card.offlineDevices', { count: zone.offlineDeviceCount })}
              icon="cloud-off-outline"
              tone="danger"
            />
          )}
        </View>
        <Metrics zone={zone} />
      </View>
      <ZoneArtwork
        kind={zone.artwork}
        width={Math.min(MAX_ARTWORK_WIDTH, width - RESERVED_WIDTH)}
        level={zone.lights.level}
      />
    </Card>
  );
});
