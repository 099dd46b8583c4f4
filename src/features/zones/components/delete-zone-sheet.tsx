import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Device, Zone } from '@/api/generated';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { formatDeviceNames } from '@/features/commands/device-names';
import { useZoneDevices } from '@/features/devices/hooks/use-devices';
import { useDeleteZone } from '@/features/zones/hooks/use-zone-mutations';

const MAX_NAMED_DEVICE_COUNT = 12;

/** `devices` is undefined until the device list has loaded; only their count is known then. */
function describeDeletion(zone: Zone, devices: Device[] | undefined, t: TFunction): string {
  const count = devices?.length ?? zone.deviceCount;
  if (count === 0) {
    return t('zones.delete.withoutDevices');
  }
  if (!devices) {
    return t('zones.delete.withDevices', { count });
  }
  const deviceNames = devices.map((device) => device.name);
  const names = formatDeviceNames(deviceNames, MAX_NAMED_DEVICE_COUNT, t);
  return t('zones.delete.withNamedDevices', { count, names });
}

type DeleteZoneSheetProps = { zone: Zone; isOpen: boolean; onClose: () => void };

export function DeleteZoneSheet({ zone, isOpen, onClose }: DeleteZoneSheetProps) {
  const { t } = useTranslation();
  const { data: devices } = useZoneDevices(zone.siteId, zone.id);
  const deleteZone = useDeleteZone(zone.siteId);

  return (
    <MutationConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('zones.delete.title', { name: zone.name })}
      message={describeDeletion(zone, devices, t)}
      confirmLabel={t('zones.delete.confirm')}
      onConfirm={() => deleteZone.mutate({ path: { zoneId: zone.id } })}
      mutation={deleteZone}
    />
  );
}
