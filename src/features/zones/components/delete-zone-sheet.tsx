import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Device, Zone } from '@/api/generated';
import { Banner, Button, SelectField, Sheet, Text } from '@/components/ui';
import { formatDeviceNames } from '@/features/commands/device-names';
import { useZoneDevices } from '@/features/devices/hooks/use-devices';
import { useZoneSchedules } from '@/features/schedules/hooks/use-schedules';
import { useDeleteZone } from '@/features/zones/hooks/use-zone-mutations';
import { useZoneOptions } from '@/features/zones/hooks/use-zone-options';
import { useIsOnline } from '@/lib/connection';

const REMOVE_DEVICES = 'remove';
const MAX_NAMED_DEVICE_COUNT = 5;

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
  const scheduleCount = useZoneSchedules(zone.siteId, zone.id).data?.length ?? 0;
  const deleteZone = useDeleteZone(zone.siteId);
  const isOnline = useIsOnline();
  const [destination, setDestination] = useState(REMOVE_DEVICES);
  const otherZones = useZoneOptions(zone.siteId).filter(({ value }) => value !== zone.id);
  const targetZone = otherZones.find(({ value }) => value === destination);
  const destinationOptions = [
    { value: REMOVE_DEVICES, label: t('zones.delete.removeDevices') },
    ...otherZones.map(({ value, label }) => ({
      value,
      label: t('zones.delete.moveDevices', { name: label }),
    })),
  ];

  function closeSheet() {
    deleteZone.reset();
    onClose();
  }

  function confirmDeletion() {
    const query = destination === REMOVE_DEVICES ? undefined : { moveDevicesTo: destination };
    deleteZone.mutate({ path: { zoneId: zone.id }, query });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('zones.delete.title', { name: zone.name })}
      footer={
        <>
          <Button
            variant="danger"
            label={t('zones.delete.confirm')}
            isLoading={deleteZone.isPending}
            isDisabled={!isOnline}
            onPress={confirmDeletion}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
        </>
      }
    >
      {zone.deviceCount > 0 && otherZones.length > 0 && (
        <SelectField
          label={t('zones.delete.destination')}
          options={destinationOptions}
          value={destination}
          onChange={setDestination}
        />
      )}
      <Text color="muted">
        {targetZone
          ? t('zones.delete.withMovedDevices', { name: targetZone.label })
          : describeDeletion(zone, devices, t)}
      </Text>
      {scheduleCount > 0 && (
        <Text color="muted">{t('zones.delete.schedules', { count: scheduleCount })}</Text>
      )}
      {deleteZone.error && <Banner tone="danger" message={getErrorMessage(deleteZone.error)} />}
    </Sheet>
  );
}
