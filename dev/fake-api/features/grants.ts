import type { DoorGrant } from '@/api/generated';

import { findEntity, generateId, insertEntity } from '../entities';
import type { Routes } from '../types';

export function buildGrant(overrides: Partial<DoorGrant> = {}): DoorGrant {
  return {
    id: generateId('grant'),
    deviceId: generateId('door'),
    doorName: 'Main entrance',
    membershipId: null,
    groupId: null,
    groupName: null,
    days: [1, 2, 3, 4, 5],
    from: '08:00',
    to: '18:00',
    endsNextDay: false,
    validFrom: null,
    validUntil: null,
    validOnClosedDays: true,
    disarmZoneIds: [],
    ...overrides,
  };
}

export const grantRoutes: Routes = {
  listDoorGrants: {
    method: 'get',
    url: '/sites/{siteId}/door-grants',
    handleRequest: ({ query }, data) =>
      data.grants.filter((grant) => grant.groupId === query.groupId),
  },
  createDoorGrants: {
    method: 'post',
    url: '/sites/{siteId}/door-grants/batch',
    handleRequest: ({ body: { deviceIds, ...terms } }, data) =>
      deviceIds.map((deviceId) => {
        const doorName = findEntity(data.doors, deviceId).name;
        return insertEntity(data.grants, buildGrant({ ...terms, deviceId, doorName }));
      }),
  },
  updateDoorGrant: {
    method: 'patch',
    url: '/door-grants/{grantId}',
    handleRequest: ({ path, body }, data) =>
      Object.assign(findEntity(data.grants, path.grantId), body),
  },
  deleteDoorGrant: {
    method: 'delete',
    url: '/door-grants/{grantId}',
    handleRequest: ({ path }, data) => {
      data.grants = data.grants.filter((grant) => grant.id !== path.grantId);
    },
  },
};
