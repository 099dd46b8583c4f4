import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { DiscoveredDevice } from '@/api/generated';
import { DeviceImage, Icon, ListRow } from '@/components/ui';

type DiscoveredDeviceRowProps = {
  entry: DiscoveredDevice;
  isSelected: boolean;
  onToggle: () => void;
};

export function DiscoveredDeviceRow({ entry, isSelected, onToggle }: DiscoveredDeviceRowProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      className="active:opacity-70"
    >
      <ListRow
        leading={<DeviceImage type={entry.type} size={44} />}
        title={[t(`devices.types.${entry.type}`), entry.model].filter(Boolean).join(' · ')}
        subtitle={[entry.serial, entry.endpoint].filter(Boolean).join(' · ')}
        trailing={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'success' : 'muted'}
            size={24}
          />
        }
      />
    </Pressable>
  );
}
