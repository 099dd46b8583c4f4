import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device } from '@/api/generated';
import {
  Button,
  DeviceImage,
  filterOptions,
  SearchField,
  SectionHeader,
  SheetHeader,
  SheetModal,
  Text,
  useBottomInset,
  PickerRow,
} from '@/components/ui';
import {
  captureSettings,
  removeSettings,
  type SettingsEditorProps,
} from '@/features/scenes/device-settings';

function DeviceChecklist({ zones, devices, settings, onChange }: SettingsEditorProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const zoneNames = new Map(zones.map(({ id, name }) => [id, name]));
  const options = devices.map(({ id, name, zoneId }) => ({
    value: id,
    label: name,
    description: zoneNames.get(zoneId),
  }));
  const matchingIds = new Set(filterOptions(options, query).map(({ value }) => value));
  const matches = zones.flatMap((zone) =>
    devices.filter(({ id, zoneId }) => zoneId === zone.id && matchingIds.has(id)),
  );
  const isSelected = ({ id }: Device) => id in settings;
  const unselectedMatches = matches.filter((device) => !isSelected(device));

  function addDevices(addedDevices: Device[]) {
    onChange({ ...settings, ...captureSettings(addedDevices) });
  }

  function renderDevice({ item: device }: { item: Device }) {
    return (
      <PickerRow
        role="checkbox"
        title={device.name}
        subtitle={zoneNames.get(device.zoneId)}
        leading={<DeviceImage type={device.type} size={40} />}
        isChecked={isSelected(device)}
        onPress={() =>
          isSelected(device) ? onChange(removeSettings(settings, [device])) : addDevices([device])
        }
      />
    );
  }

  return (
    <>
      <View className="gap-3 px-5 pb-2">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('scenes.editor.searchDevices')}
        />
        <SectionHeader
          title={t('scenes.editor.selectedCount', { count: devices.filter(isSelected).length })}
          action={{
            label: t('scenes.editor.addAll', { count: unselectedMatches.length }),
            isDisabled: unselectedMatches.length === 0,
            onPress: () => addDevices(unselectedMatches),
          }}
        />
      </View>
      <BottomSheetFlatList<Device>
        data={matches}
        keyExtractor={(device) => device.id}
        renderItem={renderDevice}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 20 }}
        ListEmptyComponent={
          <Text color="muted" className="p-6 text-center">
            {t('common.noMatches', { query: query.trim() })}
          </Text>
        }
      />
    </>
  );
}

type DevicePickerSheetProps = SettingsEditorProps & { isOpen: boolean; onClose: () => void };

/** Adds and removes devices as they are toggled. An added device starts in its current state. */
export function DevicePickerSheet({ isOpen, onClose, ...editorProps }: DevicePickerSheetProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();

  return (
    <SheetModal isOpen={isOpen} onClose={onClose} isFullHeight>
      <SheetHeader title={t('scenes.addDevices')} onClose={onClose} />
      <DeviceChecklist {...editorProps} />
      <View className="px-5 pt-3" style={{ paddingBottom }}>
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </SheetModal>
  );
}
