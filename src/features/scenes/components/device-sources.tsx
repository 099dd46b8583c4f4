import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconTile, ListGroup, ListRow, OptionSheet, showToast } from '@/components/ui';
import { DevicePickerSheet } from '@/features/scenes/components/device-picker-sheet';
import { captureSettings, type SettingsEditorProps } from '@/features/scenes/device-settings';

const MIN_SEARCHABLE_ZONE_COUNT = 9;

/** The two ways to add devices to a scene: a whole zone in its current state, or one by one. */
export function DeviceSources(props: SettingsEditorProps) {
  const { zones, devices, settings, onChange } = props;
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'zones' | 'devices' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const getZoneDevices = (zoneId: string) => devices.filter((device) => device.zoneId === zoneId);
  const zoneOptions = zones.flatMap(({ id, name }) => {
    const count = getZoneDevices(id).length;
    return count > 0
      ? { value: id, label: name, description: t('scenes.deviceCount', { count }) }
      : [];
  });
  const isSearchable = zoneOptions.length >= MIN_SEARCHABLE_ZONE_COUNT;

  function copyZone(zoneId: string) {
    onChange({ ...settings, ...captureSettings(getZoneDevices(zoneId)) });
    const name = zones.find(({ id }) => id === zoneId)?.name;
    showToast({ title: t('scenes.editor.copied', { name }) });
  }

  if (devices.length === 0) {
    return <Banner message={t('scenes.noDevices.message')} />;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          title={t('scenes.editor.copyZone')}
          subtitle={t('scenes.editor.copyZoneHint')}
          leading={<IconTile icon="content-copy" tone="info" />}
          onPress={() => setOpenSheet('zones')}
        />
        <ListRow
          title={t('scenes.addDevices')}
          subtitle={t('scenes.editor.addDevicesHint')}
          leading={<IconTile icon="plus" tone="success" />}
          onPress={() => setOpenSheet('devices')}
        />
      </ListGroup>
      <OptionSheet
        isOpen={openSheet === 'zones'}
        onClose={closeSheet}
        title={t('scenes.editor.copyZone')}
        options={zoneOptions}
        value={undefined}
        onChange={copyZone}
        searchPlaceholder={isSearchable ? t('scenes.editor.searchZones') : undefined}
      />
      <DevicePickerSheet isOpen={openSheet === 'devices'} onClose={closeSheet} {...props} />
    </>
  );
}
