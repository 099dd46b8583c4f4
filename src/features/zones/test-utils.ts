import { screen } from '@testing-library/react-native';

import type { Zone } from '@/api/generated';
import { renderApp, type RenderOptions } from '@/lib/test-utils';
import { buildZone, buildZoneStatus, type FakeData, type FakeSocket, SITE_ID } from '@dev/fake-api';

export function buildLitZone(overrides: Partial<Zone> = {}): Zone {
  return buildZone({
    occupancy: 'occupied',
    temperatureC: 24.6,
    lux: 496,
    lights: { count: 8, onCount: 6, level: 62 },
    status: buildZoneStatus({ code: 'occupied' }),
    ...overrides,
  });
}

export function renderZoneList(data: Partial<FakeData>, options: RenderOptions = {}) {
  return renderApp({ route: { name: 'SiteHome', params: { siteId: SITE_ID } }, data, ...options });
}

export async function renderZoneDetail(zone: Zone, data: Partial<FakeData> = {}) {
  const app = await renderApp({
    route: { name: 'ZoneDetail', params: { siteId: SITE_ID, zoneId: zone.id } },
    data: { zones: [zone], ...data },
  });
  await screen.findByRole('radio', { name: 'Stealth' });
  return app;
}

export function emitZoneUpdate(socket: FakeSocket, zone: Zone, changes: Partial<Zone>) {
  const updatedZone = { ...zone, ...changes, revision: zone.revision + 1 };
  return socket.emit('zone:update', { siteId: SITE_ID, zones: [updatedZone] });
}
