import type { Zone, ZoneActivity, ZoneStatus } from '@/api/generated';

import { findEntity, generateId, insertEntity, SITE_ID, TIMESTAMP } from '../entities';
import type { Routes } from '../types';

export function buildZoneStatus(overrides: Partial<ZoneStatus> = {}): ZoneStatus {
  return { code: 'no_lights', until: null, cause: null, actorName: null, ...overrides };
}

export function buildZone(overrides: Partial<Zone> = {}): Zone {
  return {
    id: generateId('zone'),
    siteId: SITE_ID,
    revision: 1,
    name: 'Open office',
    artwork: 'office',
    mode: 'auto',
    luxTarget: null,
    daylightHarvest: true,
    learnFromOccupancy: false,
    disarmedAt: null,
    rearmAt: null,
    setpointC: 24,
    airconMode: 'cool',
    fanMode: 'auto',
    vacancyTimeoutMin: 10,
    occupancy: 'no_sensor',
    occupancySince: null,
    temperatureC: null,
    lux: null,
    lights: { count: 0, onCount: 0, level: 0 },
    aircon: { count: 0, onCount: 0, isEco: false, ecoSetpointC: 26 },
    calendar: { scheduleId: null, closedDayId: null, nextBoundaryAt: null },
    deviceCount: 0,
    offlineDeviceCount: 0,
    status: buildZoneStatus(),
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildZoneActivity(overrides: Partial<ZoneActivity> = {}): ZoneActivity {
  return {
    id: generateId('zone-activity'),
    at: TIMESTAMP,
    kind: 'mode_changed',
    cause: 'user',
    actorName: 'Minh Tran',
    mode: 'auto',
    level: null,
    deviceName: null,
    ...overrides,
  };
}

export const zoneRoutes: Routes = {
  listZones: {
    method: 'get',
    url: '/sites/{siteId}/zones',
    handleRequest: ({ path }, data) => data.zones.filter((zone) => zone.siteId === path.siteId),
  },
  createZone: {
    method: 'post',
    url: '/sites/{siteId}/zones',
    handleRequest: ({ path, body }, data) =>
      insertEntity(data.zones, buildZone({ ...path, ...body })),
  },
  getZone: {
    method: 'get',
    url: '/zones/{zoneId}',
    handleRequest: ({ path }, data) => findEntity(data.zones, path.zoneId),
  },
  updateZone: {
    method: 'patch',
    url: '/zones/{zoneId}',
    handleRequest: ({ path, body }, data) =>
      Object.assign(findEntity(data.zones, path.zoneId), body),
  },
  listZoneActivity: {
    method: 'get',
    url: '/zones/{zoneId}/activity',
    handleRequest: () => ({ results: [], next: null, nextCursor: null }),
  },
  deleteZone: {
    method: 'delete',
    url: '/zones/{zoneId}',
    handleRequest: ({ path }, data) => {
      data.zones = data.zones.filter((zone) => zone.id !== path.zoneId);
    },
  },
};
