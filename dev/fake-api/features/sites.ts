import type { EnergyPolicy, Site, Timezone } from '@/api/generated';

import { findEntity, generateId, insertEntity, SITE_ID, TIMESTAMP } from '../entities';
import type { FakeData, Routes } from '../types';

export function buildEnergyPolicy(overrides: Partial<EnergyPolicy> = {}): EnergyPolicy {
  return {
    baselineKwhPerDay: null,
    tariffPerKwh: null,
    currency: '',
    subMeterIds: [],
    maxLightLevel: 100,
    minCoolingSetpointC: 16,
    maxHeatingSetpointC: 30,
    ...overrides,
  };
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: SITE_ID,
    name: 'Harbour Point Office',
    type: 'office',
    timezone: 'Asia/Ho_Chi_Minh',
    utcOffsetMinutes: 420,
    lat: null,
    lng: null,
    role: 'owner',
    artwork: 'office',
    createdAt: TIMESTAMP,
    summary: {
      zoneCount: 0,
      litZoneCount: 0,
      gatewayCount: 0,
      offlineGatewayCount: 0,
      openAlertCount: 0,
      todayKwh: null,
    },
    energyPolicy: buildEnergyPolicy(),
    ...overrides,
  };
}

export function buildTimezone(overrides: Partial<Timezone> = {}): Timezone {
  return {
    name: 'Asia/Ho_Chi_Minh',
    city: 'Ho Chi Minh',
    country: 'Vietnam',
    utcOffsetMinutes: 420,
    aliases: [],
    ...overrides,
  };
}

function removeSite({ path }: { path: { siteId: string } }, data: FakeData): void {
  data.sites = data.sites.filter(({ id }) => id !== path.siteId);
}

export const siteRoutes: Routes = {
  listTimezones: {
    method: 'get',
    url: '/timezones',
    handleRequest: (_request, data) => data.timezones,
  },
  listSites: { method: 'get', url: '/sites', handleRequest: (_request, data) => data.sites },
  leaveSite: {
    method: 'post',
    url: '/sites/{siteId}/leave',
    handleRequest: removeSite,
  },
  createSite: {
    method: 'post',
    url: '/sites',
    handleRequest: ({ body }, data) =>
      insertEntity(data.sites, buildSite({ id: generateId('site'), ...body })),
  },
  updateSite: {
    method: 'patch',
    url: '/sites/{siteId}',
    handleRequest: ({ path, body }, data) => {
      const site = findEntity(data.sites, path.siteId);
      const {
        name = site.name,
        type = site.type,
        timezone = site.timezone,
        lat = site.lat,
        lng = site.lng,
        ...policyChanges
      } = body;
      const energyPolicy = buildEnergyPolicy({ ...site.energyPolicy, ...policyChanges });
      return Object.assign(site, { name, type, timezone, lat, lng, energyPolicy });
    },
  },
  deleteSite: { method: 'delete', url: '/sites/{siteId}', handleRequest: removeSite },
};
