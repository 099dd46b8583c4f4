import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device, Zone } from '@/api/generated';
import { Icon, Text } from '@/components/ui';
import { formatDeviceNames } from '@/features/commands/device-names';
import { useZoneDevices } from '@/features/devices/hooks/use-devices';
import { isZoneLit } from '@/features/zones/zone-filters';

const MAX_NAMED_LIGHT_COUNT = 3;
const APPEARANCES = {
  off: { icon: 'lightbulb-off-outline', color: 'muted' },
  offline: { icon: 'cloud-off-outline', color: 'danger' },
} as const;

function ExceptionLine({ kind, lights }: { kind: keyof typeof APPEARANCES; lights: Device[] }) {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCES[kind];
  const lightNames = lights.map((light) => light.name);
  const names = formatDeviceNames(lightNames, MAX_NAMED_LIGHT_COUNT, t);

  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} className="flex-1">
        {t(`zones.lights.exceptions.${kind}`, { count: lights.length, names })}
      </Text>
    </View>
  );
}

/** Names the lights that are offline, and those that are off in a partly lit zone. */
export function LightExceptions({ zone }: { zone: Zone }) {
  const { data: devices = [] } = useZoneDevices(zone.siteId, zone.id);
  const lights = devices.filter((device) => device.type === 'light');
  const offlineLights = lights.filter((light) => light.state === 'offline');
  const unlitLights = lights.filter((light) => light.state === 'online' && !light.lastReading.on);
  const isPartlyLit = isZoneLit(zone) && zone.lights.onCount < zone.lights.count;

  return (
    <>
      {isPartlyLit && unlitLights.length > 0 && <ExceptionLine kind="off" lights={unlitLights} />}
      {offlineLights.length > 0 && <ExceptionLine kind="offline" lights={offlineLights} />}
    </>
  );
}
