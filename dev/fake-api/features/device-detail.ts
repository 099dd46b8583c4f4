import { findEntity } from '../entities';
import type { Routes } from '../types';

export const deviceDetailRoutes: Routes = {
  updateDevice: {
    method: 'patch',
    url: '/devices/{deviceId}',
    handleRequest: ({ path, body }, data) => {
      const device = findEntity(data.devices, path.deviceId);
      const { minTempC, maxTempC, tempDelayMin, contactSerial, ...changes } = {
        ...device.settings,
        ...body,
      };
      const settings = { minTempC, maxTempC, tempDelayMin, contactSerial };
      return Object.assign(device, changes, { settings, revision: device.revision + 1 });
    },
  },
  removeDevice: {
    method: 'delete',
    url: '/devices/{deviceId}',
    handleRequest: ({ path }, data) => {
      data.devices = data.devices.filter(({ id }) => id !== path.deviceId);
    },
  },
  identifyDevice: {
    method: 'post',
    url: '/devices/{deviceId}/identify',
    handleRequest: () => undefined,
  },
  getDeviceHistory: { method: 'get', url: '/devices/{deviceId}/history', handleRequest: () => [] },
};
