import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device, Zone } from '@/api/generated';
import { Badge, Card, DeviceImage, Icon, ListRow, ZoneArtwork } from '@/components/ui';
import { ALERT_KIND_STYLES } from '@/features/alerts/alert-kinds';
import { useZoneAlert } from '@/features/alerts/hooks/use-alerts';
import { useZone } from '@/features/zones/hooks/use-zones';
import { MODE_APPEARANCES } from '@/features/zones/zone-modes';

function ZoneBadges({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const alert = useZoneAlert(zone.siteId, zone.id);

  return (
    <View className="absolute inset-x-2.5 top-2.5 flex-row flex-wrap justify-between gap-1.5">
      <Badge label={t(`zones.modes.${zone.mode}`)} {...MODE_APPEARANCES[zone.mode]} />
      {alert && (
        <Badge label={t(`alerts.kinds.${alert.kind}`)} {...ALERT_KIND_STYLES[alert.kind]} />
      )}
    </View>
  );
}

/** Shows the camera's zone as artwork, so that a list opens no streams. */
export function CameraCard({ camera, onPress }: { camera: Device; onPress: () => void }) {
  const { t } = useTranslation();
  const { data: zone } = useZone(camera.siteId, camera.zoneId);

  return (
    <Card
      accessibilityHint={t('devices.tileHints.liveView')}
      onPress={onPress}
      className="p-1.5 pb-0"
    >
      <View className="h-43 items-center justify-end overflow-hidden rounded-[18px] bg-fill/60 pb-1">
        {zone && <ZoneArtwork kind={zone.artwork} width={160} level={zone.lights.level} hasHalo />}
        {zone && <ZoneBadges zone={zone} />}
      </View>
      <View className="px-2.5">
        <ListRow
          leading={<DeviceImage type="camera" size={40} />}
          title={camera.name}
          subtitle={zone?.name}
          trailing={
            <View className="size-11 items-center justify-center rounded-full bg-primary">
              <Icon name="play" size={24} color="on-primary" />
            </View>
          }
        />
      </View>
    </Card>
  );
}
