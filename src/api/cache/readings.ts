import type { QueryClient } from '@tanstack/react-query';

import { updateList } from '@/api/cache/update-query';
import type { Device, ReadingEvent, Zone } from '@/api/generated';
import { listDevicesOptions, listZonesOptions } from '@/api/generated/@tanstack/react-query.gen';

function applyDeviceReadings(devices: Device[], readings: ReadingEvent['readings']): Device[] {
  const valuesByDeviceId = new Map<string, Device['lastReading']>();
  for (const { deviceId, kind, value } of readings) {
    valuesByDeviceId.set(deviceId, { ...valuesByDeviceId.get(deviceId), [kind]: value });
  }
  return devices.map((device) => {
    const values = valuesByDeviceId.get(device.id);
    return values ? { ...device, lastReading: { ...device.lastReading, ...values } } : device;
  });
}

function applyZoneReadings(zones: Zone[], readings: ReadingEvent['zones']): Zone[] {
  const readingsByZoneId = new Map(readings.map((reading) => [reading.zoneId, reading]));
  return zones.map((zone) => {
    const reading = readingsByZoneId.get(zone.id);
    return reading ? { ...zone, temperatureC: reading.temperatureC, lux: reading.lux } : zone;
  });
}

export function storeReadings(queryClient: QueryClient, event: ReadingEvent): void {
  const path = { siteId: event.siteId };
  updateList(queryClient, listDevicesOptions({ path }), (devices) =>
    applyDeviceReadings(devices, event.readings),
  );
  updateList(queryClient, listZonesOptions({ path }), (zones) =>
    applyZoneReadings(zones, event.zones),
  );
}
