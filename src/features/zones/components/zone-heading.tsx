import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone } from '@/api/generated';
import { Badge, Text } from '@/components/ui';
import { useZoneStatusText } from '@/features/zones/hooks/use-zone-status-text';
import { MODE_APPEARANCES } from '@/features/zones/zone-modes';

const OCCUPANCY_ICONS = {
  occupied: 'walk',
  empty: 'account-off-outline',
  unknown: 'account-question-outline',
} as const;

/** A zone's name, status line and badges. */
export function ZoneHeading({ zone, caption }: { zone: Zone; caption?: string }) {
  const { t } = useTranslation();
  const statusText = useZoneStatusText(zone);

  return (
    <View className="gap-2.5">
      <View>
        <Text variant="heading" numberOfLines={2}>
          {zone.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {caption ?? statusText}
        </Text>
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
    </View>
  );
}
