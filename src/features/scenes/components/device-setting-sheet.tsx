import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Device, Zone } from '@/api/generated';
import { Button, DeviceImage, ListRow, Sheet, Switch } from '@/components/ui';
import { AirconSettingsFields } from '@/features/climate/components/aircon-settings-fields';
import { useSetpointLimits } from '@/features/climate/hooks/use-setpoint-limits';
import { type DeviceSetting, getLevel, getLevelChanges } from '@/features/scenes/device-settings';
import { DimmerSlider } from '@/features/zones/components/dimmer-slider';

type SettingFieldsProps = {
  device: Device;
  zone: Zone;
  setting: DeviceSetting;
  onChange: (changes: DeviceSetting) => void;
};

type PowerRowProps = { device: Device; isOn?: boolean; onChange: (isOn: boolean) => void };

function PowerRow({ device, isOn = false, onChange }: PowerRowProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t('scenes.editor.power')}
      subtitle={t('scenes.editor.settingHint')}
      leading={<DeviceImage type={device.type} size={48} isOn={isOn} />}
      trailing={<Switch label={t('scenes.editor.power')} isOn={isOn} onChange={onChange} />}
    />
  );
}

function LightFields({ device, setting, onChange }: SettingFieldsProps) {
  const { t } = useTranslation();
  const displayedLevel = useSharedValue(getLevel(setting));

  return (
    <>
      <PowerRow
        device={device}
        isOn={setting.on}
        onChange={(on) => onChange(getLevelChanges(getLevel({ ...setting, on })))}
      />
      <View className="flex-row">
        <DimmerSlider
          label={t('scenes.editor.brightness', { name: device.name })}
          level={getLevel(setting)}
          displayedLevel={displayedLevel}
          onChange={(level) => onChange(getLevelChanges(level))}
          isLoading={false}
          isDisabled={false}
        />
      </View>
    </>
  );
}

function AirconFields({ device, zone, setting, onChange }: SettingFieldsProps) {
  const limits = useSetpointLimits(zone.siteId);
  const value = {
    setpointC: setting.setpointC ?? zone.setpointC,
    airconMode: setting.airconMode ?? zone.airconMode,
    fanMode: setting.fanMode ?? zone.fanMode,
  };

  return (
    <>
      <PowerRow device={device} isOn={setting.on} onChange={(on) => onChange({ ...value, on })} />
      {setting.on && <AirconSettingsFields value={value} limits={limits} onChange={onChange} />}
    </>
  );
}

type DeviceSettingSheetProps = SettingFieldsProps & { isOpen: boolean; onClose: () => void };

export function DeviceSettingSheet({ isOpen, onClose, ...fieldProps }: DeviceSettingSheetProps) {
  const { t } = useTranslation();
  const { device, zone } = fieldProps;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={device.name}
      subtitle={zone.name}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {device.type === 'aircon' ? (
        <AirconFields {...fieldProps} />
      ) : (
        <LightFields {...fieldProps} />
      )}
    </Sheet>
  );
}
