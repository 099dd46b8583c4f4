import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import type { Device } from '@/api/generated';
import { ListItemFrame, useContentPadding } from '@/components/ui';
import { DeviceSettingSheet } from '@/features/scenes/components/device-setting-sheet';
import {
  DeviceSettingRow,
  ZoneDimmerRow,
  ZoneHeaderRow,
} from '@/features/scenes/components/setting-rows';
import {
  getLevelChanges,
  removeSettings,
  type SettingsEditorProps,
  updateSettings,
} from '@/features/scenes/device-settings';
import { buildEditorItems, type EditorItem } from '@/features/scenes/editor-items';
import { useEditorState } from '@/lib/use-editor-state';

type SettingListProps = SettingsEditorProps & {
  header: ReactElement;
  ref: Ref<FlashListRef<EditorItem>>;
};

/** The virtualised list of a scene's devices, grouped by zone. */
export function SettingList({ zones, devices, settings, onChange, header, ref }: SettingListProps) {
  const contentPadding = useContentPadding();
  const { item: deviceId, isOpen, openEditor, closeEditor } = useEditorState<string>();
  const selectedDevice = devices.find(({ id }) => id === deviceId);
  const selectedZone = zones.find(({ id }) => id === selectedDevice?.zoneId);
  const selectedSetting = selectedDevice && settings[selectedDevice.id];
  const removeDevices = (removed: Device[]) => onChange(removeSettings(settings, removed));

  function renderItem({ item }: { item: EditorItem }) {
    switch (item.type) {
      case 'zone':
        return <ZoneHeaderRow name={item.zone.name} onRemove={() => removeDevices(item.devices)} />;
      case 'dimmer':
        // The key keeps a recycled row from animating from another zone's level.
        return (
          <ListItemFrame key={item.key} isFirst isLast={false}>
            <ZoneDimmerRow
              zone={item.zone}
              levels={item.levels}
              onChange={(level) =>
                onChange(updateSettings(settings, item.lights, getLevelChanges(level)))
              }
            />
          </ListItemFrame>
        );
      case 'device':
        return (
          <ListItemFrame isFirst={item.isFirst} isLast={item.isLast}>
            <DeviceSettingRow
              device={item.device}
              setting={item.setting}
              onPress={() => openEditor(item.device.id)}
              onRemove={() => removeDevices([item.device])}
            />
          </ListItemFrame>
        );
    }
  }

  return (
    <>
      <FlashList
        ref={ref}
        data={buildEditorItems(zones, devices, settings)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
      />
      {selectedDevice && selectedZone && selectedSetting && (
        <DeviceSettingSheet
          device={selectedDevice}
          zone={selectedZone}
          setting={selectedSetting}
          onChange={(changes) => onChange(updateSettings(settings, [selectedDevice], changes))}
          isOpen={isOpen}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
