import type { Device, Zone } from '@/api/generated';
import {
  type DeviceSetting,
  getLevel,
  type SettingsByDeviceId,
} from '@/features/scenes/device-settings';

export type EditorItem = { key: string } & (
  | { type: 'zone'; zone: Zone; devices: Device[] }
  | { type: 'dimmer'; zone: Zone; lights: Device[]; levels: number[] }
  | { type: 'device'; device: Device; setting: DeviceSetting; isFirst: boolean; isLast: boolean }
);

function buildZoneItems(zone: Zone, devices: Device[], settings: SettingsByDeviceId): EditorItem[] {
  const rows = devices.flatMap((device) => {
    const setting = settings[device.id];
    return setting && device.zoneId === zone.id ? { device, setting } : [];
  });
  if (rows.length === 0) {
    return [];
  }
  const items: EditorItem[] = [
    { type: 'zone', key: zone.id, zone, devices: rows.map((row) => row.device) },
  ];
  const lightRows = rows.filter(({ device }) => device.type === 'light');
  const hasDimmer = lightRows.length > 1;
  if (hasDimmer) {
    const lights = lightRows.map((row) => row.device);
    const levels = lightRows.map((row) => getLevel(row.setting));
    items.push({ type: 'dimmer', key: `${zone.id}-dimmer`, zone, lights, levels });
  }
  return items.concat(
    rows.map((row, index) => ({
      type: 'device',
      key: row.device.id,
      ...row,
      isFirst: index === 0 && !hasDimmer,
      isLast: index === rows.length - 1,
    })),
  );
}

/** Flattens a scene into list items: for each zone a header, a shared dimmer and its devices. */
export function buildEditorItems(
  zones: Zone[],
  devices: Device[],
  settings: SettingsByDeviceId,
): EditorItem[] {
  return zones.flatMap((zone) => buildZoneItems(zone, devices, settings));
}
