import type { AccessEvent, Door } from '@/api/generated';

import { findEntity, generateId, insertEntity, SITE_ID, TIMESTAMP } from '../entities';
import type { Routes } from '../types';
import { buildCommand } from './commands';

export function buildDoor(overrides: Partial<Door> = {}): Door {
  return {
    id: generateId('door'),
    siteId: SITE_ID,
    revision: 1,
    name: 'Main entrance',
    state: 'online',
    locked: true,
    open: false,
    unlockSeconds: 5,
    lat: null,
    lng: null,
    access: { isAllowed: true, until: null, nextStart: null, nextEnd: null },
    lastOpening: null,
    ...overrides,
  };
}

export function buildAccessEvent(overrides: Partial<AccessEvent> = {}): AccessEvent {
  return {
    id: generateId('access-event'),
    siteId: SITE_ID,
    deviceId: generateId('door'),
    doorName: 'Main entrance',
    userId: generateId('user'),
    personName: 'Rosa Santos',
    photoPath: null,
    result: 'granted',
    method: 'app',
    reason: null,
    commandId: null,
    commandStatus: null,
    at: TIMESTAMP,
    ...overrides,
  };
}

export const accessRoutes: Routes = {
  listDoors: {
    method: 'get',
    url: '/sites/{siteId}/doors',
    handleRequest: ({ path }, data) => data.doors.filter(({ siteId }) => siteId === path.siteId),
  },
  updateDoor: {
    method: 'patch',
    url: '/doors/{doorId}',
    handleRequest: ({ path, body }, data) =>
      Object.assign(findEntity(data.doors, path.doorId), body),
  },
  openDoor: {
    method: 'post',
    url: '/doors/{doorId}/open',
    handleRequest: ({ path, body }, data) => {
      const { id: deviceId, unlockSeconds } = findEntity(data.doors, path.doorId);
      return insertEntity(
        data.commands,
        buildCommand({
          id: body.commandId,
          deviceId,
          action: 'open_door',
          value: { unlockSeconds },
        }),
      );
    },
  },
  listAccessEvents: {
    method: 'get',
    url: '/sites/{siteId}/access-events',
    handleRequest: (_request, data) => ({
      results: data.accessEvents,
      next: null,
      nextCursor: null,
    }),
  },
  exportAccessEvents: {
    method: 'get',
    url: '/sites/{siteId}/access-events/export',
    handleRequest: (_request, data) =>
      data.accessEvents.map((event) => `${event.at},${event.doorName}\r\n`).join(''),
  },
};
