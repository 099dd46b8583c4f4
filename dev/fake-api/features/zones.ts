import type { Zone } from '@/api/generated';

import { findEntity, generateId, insertEntity, SITE_ID, TIMESTAMP } from '../entities';
import type { Routes } from '../types';

export function buildZone(overrides: Partial<Zone> = {}): Zone {
  return {
    id: generateId('zone'),
    siteId: SITE_ID,
    revision: 1,
    name: 'Open office',
    artwork: 'office',
    mode: 'auto',
    vacancyTimeoutMin: 10,
    occupancy: 'no_sensor',
    occupancySince: null,
    temperatureC: null,
    lux: null,
    lights: { count: 0, onCount: 0, level: 0 },
    deviceCount: 0,
    offlineDeviceCount: 0,
    status: { code: 'no_lights', until: null, actorName: null },
    updatedAt: TIMESTAMP,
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
  deleteZone: {
    method: 'delete',
    url: '/zones/{zoneId}',
    handleRequest: ({ path }, data) => {
      data.zones = data.zones.filter((zone) => zone.id !== path.zoneId);
    },
  },
};
