import type { Device, Gateway } from '@/api/generated';

import { findEntity, generateId, insertEntity, SITE_ID, TIMESTAMP } from '../entities';
import type { Routes } from '../types';

export function buildGateway(overrides: Partial<Gateway> = {}): Gateway {
  return {
    id: generateId('gateway'),
    siteId: SITE_ID,
    serial: 'GWABCDEFGHIJKLMNOPQRST',
    name: 'Main gateway',
    status: 'online',
    lastSeenAt: TIMESTAMP,
    firmware: '1.0.0',
    deviceCount: 0,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: generateId('device'),
    siteId: SITE_ID,
    gatewayId: generateId('gateway'),
    zoneId: generateId('zone'),
    revision: 1,
    serial: '00124B0001A2B3C4',
    endpoint: '',
    type: 'light',
    name: 'Table pendant',
    state: 'online',
    stateChangedAt: TIMESTAMP,
    lastSeenAt: TIMESTAMP,
    streamUrl: '',
    settings: { minTempC: 5, maxTempC: 35, tempDelayMin: 0, contactSerial: '' },
    lastReading: {},
    ...overrides,
  };
}

export const deviceRoutes: Routes = {
  listGateways: {
    method: 'get',
    url: '/sites/{siteId}/gateways',
    handleRequest: ({ path }, data) => data.gateways.filter(({ siteId }) => siteId === path.siteId),
  },
  addGateway: {
    method: 'post',
    url: '/sites/{siteId}/gateways',
    handleRequest: ({ path, body }, data) =>
      insertEntity(
        data.gateways,
        buildGateway({ ...path, ...body, status: 'offline', lastSeenAt: null }),
      ),
  },
  listDevices: {
    method: 'get',
    url: '/sites/{siteId}/devices',
    handleRequest: ({ path }, data) => data.devices.filter(({ siteId }) => siteId === path.siteId),
  },
  listDiscoveredDevices: {
    method: 'get',
    url: '/sites/{siteId}/discovered-devices',
    handleRequest: () => [],
  },
  addDevices: {
    method: 'post',
    url: '/sites/{siteId}/devices/batch',
    handleRequest: ({ path, body }, data) =>
      body.devices.map((input) => insertEntity(data.devices, buildDevice({ ...path, ...input }))),
  },
  pairDevice: {
    method: 'post',
    url: '/devices/{deviceId}/pair',
    handleRequest: ({ path }, data) => {
      const device = findEntity(data.devices, path.deviceId);
      return Object.assign(device, {
        revision: device.revision + 1,
        stateChangedAt: new Date().toISOString(),
      });
    },
  },
  addDevice: {
    method: 'post',
    url: '/sites/{siteId}/devices',
    handleRequest: ({ path, body }, data) =>
      insertEntity(
        data.devices,
        buildDevice({ ...path, ...body, state: 'pending', lastSeenAt: null }),
      ),
  },
};
