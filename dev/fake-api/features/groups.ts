import type { AccessGroup } from '@/api/generated';

import { findEntity, generateId, insertEntity } from '../entities';
import type { Routes } from '../types';

export function buildGroup(overrides: Partial<AccessGroup> = {}): AccessGroup {
  return { id: generateId('group'), name: 'Cleaners', memberCount: 0, ...overrides };
}

export const groupRoutes: Routes = {
  listAccessGroups: {
    method: 'get',
    url: '/sites/{siteId}/access-groups',
    handleRequest: (_request, data) => data.groups,
  },
  createAccessGroup: {
    method: 'post',
    url: '/sites/{siteId}/access-groups',
    handleRequest: ({ body }, data) => insertEntity(data.groups, buildGroup(body)),
  },
  updateAccessGroup: {
    method: 'patch',
    url: '/access-groups/{groupId}',
    handleRequest: ({ path: { groupId }, body }, data) => {
      const { addMembershipIds = [], removeMembershipIds = [], ...changes } = body;
      for (const membershipId of addMembershipIds) {
        findEntity(data.memberships, membershipId).groupIds.push(groupId);
      }
      for (const membershipId of removeMembershipIds) {
        const membership = findEntity(data.memberships, membershipId);
        membership.groupIds = membership.groupIds.filter((id) => id !== groupId);
      }
      return Object.assign(findEntity(data.groups, groupId), changes);
    },
  },
  deleteAccessGroup: {
    method: 'delete',
    url: '/access-groups/{groupId}',
    handleRequest: ({ path }, data) => {
      data.groups = data.groups.filter((group) => group.id !== path.groupId);
    },
  },
};
