import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone } from '@/api/generated';
import { Badge } from '@/components/ui';
import { MODE_APPEARANCES } from '@/features/zones/zone-modes';

const OCCUPANCY_ICONS = {
  occupied: 'walk',
  empty: 'account-off-outline',
  unknown: 'account-question-outline',
} as const;

export function ZoneBadges({ zone }: { zone: Zone }) {
  const { t } = useTranslation();

  return (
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
  );
}
