import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Device, Zone } from '@/api/generated';
import {
  DeviceImage,
  IconButton,
  ListRow,
  SectionHeader,
  Text,
  ZoneArtwork,
} from '@/components/ui';
import { DEVICE_TYPE_REGISTRY } from '@/features/devices/device-types';
import type { DeviceSetting } from '@/features/scenes/device-settings';
import { DimmerSlider } from '@/features/zones/components/dimmer-slider';

type RemoveButtonProps = { name: string; onRemove: () => void };

function RemoveButton({ name, onRemove }: RemoveButtonProps) {
  const { t } = useTranslation();

  return (
    <IconButton
      variant="ghost"
      icon="minus-circle-outline"
      label={t('scenes.editor.removeLabel', { name })}
      onPress={onRemove}
    />
  );
}

export function ZoneHeaderRow({ name, onRemove }: RemoveButtonProps) {
  return (
    <View className="flex-row items-center pt-3 pr-2 pb-1">
      <View className="flex-1">
        <SectionHeader size="large" title={name} />
      </View>
      <RemoveButton name={name} onRemove={onRemove} />
    </View>
  );
}

type ZoneDimmerRowProps = { zone: Zone; levels: number[]; onChange: (level: number) => void };

/** Sets all of the scene's lights in `zone`. It shows the highest of their `levels`. */
export function ZoneDimmerRow({ zone, levels, onChange }: ZoneDimmerRowProps) {
  const { t } = useTranslation();
  const level = Math.max(...levels);
  const displayedLevel = useSharedValue(level);
  const captionKey = levels.every((other) => other === level) ? 'zoneLights' : 'zoneLightsMixed';

  return (
    <View className="flex-row items-center gap-3 py-4">
      <ZoneArtwork kind={zone.artwork} width={92} level={displayedLevel} />
      <View className="flex-1 gap-1.5">
        <Text variant="caption" color="muted">
          {t(`scenes.editor.${captionKey}`, { count: levels.length })}
        </Text>
        <View className="flex-row">
          <DimmerSlider
            label={t('scenes.editor.brightness', { name: zone.name })}
            level={level}
            displayedLevel={displayedLevel}
            onChange={onChange}
            isLoading={false}
            isDisabled={false}
          />
        </View>
      </View>
    </View>
  );
}

type DeviceSettingRowProps = {
  device: Device;
  setting: DeviceSetting;
  onPress: () => void;
  onRemove: () => void;
};

export function DeviceSettingRow({ device, setting, onPress, onRemove }: DeviceSettingRowProps) {
  const { t } = useTranslation();

  return (
    <View className="-mr-2 flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={device.name}
          subtitle={DEVICE_TYPE_REGISTRY[device.type].describeState(setting, t) ?? undefined}
          leading={<DeviceImage type={device.type} size={40} isOn={setting.on} />}
          onPress={onPress}
        />
      </View>
      <RemoveButton name={device.name} onRemove={onRemove} />
    </View>
  );
}
