import dayjs from 'dayjs';

import type { MembershipDetail, SkippedAddress } from '@/api/generated';

import { findEntity, generateId, SITE_ID, TIMESTAMP } from '../entities';
import type { FakeData, Routes } from '../types';

const PAGE_SIZE = 50;

export function buildMembership(overrides: Partial<MembershipDetail> = {}): MembershipDetail {
  return {
    id: generateId('membership'),
    siteId: SITE_ID,
    userId: generateId('user'),
    email: 'rosa@example.com',
    displayName: 'Rosa Santos',
    photoPath: null,
    role: 'occupant',
    status: 'active',
    zoneId: null,
    groupIds: [],
    doorCount: 0,
    inviteCode: null,
    inviteLink: null,
    expiresAt: null,
    createdAt: TIMESTAMP,
    grants: [],
    week: [],
    ...overrides,
  };
}

export function buildInvitedMembership({
  email = 'kim@example.com',
  ...overrides
}: Partial<MembershipDetail> = {}): MembershipDetail {
  return buildMembership({
    userId: null,
    email,
    displayName: email,
    status: 'invited',
    ...buildInviteCode(),
    ...overrides,
  });
}

function buildInviteCode() {
  return {
    inviteCode: '7KQ4-M2XP-9RTD',
    inviteLink: 'https://api.example.com/join#7KQ4-M2XP-9RTD',
    expiresAt: dayjs().add(7, 'day').format(),
  };
}

function listCurrentMemberships(data: FakeData): MembershipDetail[] {
  return data.memberships.filter(({ status }) => status !== 'revoked');
}

export const peopleRoutes: Routes = {
  listMemberships: {
    method: 'get',
    url: '/sites/{siteId}/memberships',
    handleRequest: ({ query: { search = '', groupId, status, cursor } }, data) => {
      const matches = data.memberships.filter(
        (person) =>
          (status ? person.status === status : person.status !== 'revoked') &&
          (!groupId || person.groupIds.includes(groupId)) &&
          person.displayName.toLowerCase().includes(search.toLowerCase()),
      );
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        next: null,
        nextCursor: endIndex < matches.length ? String(endIndex) : null,
        count: matches.length,
        results: matches.slice(startIndex, endIndex),
      };
    },
  },
  createInvitations: {
    method: 'post',
    url: '/sites/{siteId}/memberships/batch',
    handleRequest: ({ body: { emails, ...rights } }, data) => {
      const skipped = listCurrentMemberships(data)
        .filter(({ email }) => emails.includes(email))
        .map<SkippedAddress>(({ email, status }) => ({
          email,
          reason: status === 'invited' ? 'already_invited' : 'already_member',
        }));
      const invited = emails
        .filter((email) => !skipped.some((address) => address.email === email))
        .map((email) => buildInvitedMembership({ email, ...rights }));
      data.memberships.unshift(...invited);
      return { invited, skipped };
    },
  },
  getMembership: {
    method: 'get',
    url: '/memberships/{membershipId}',
    handleRequest: ({ path }, data) => findEntity(listCurrentMemberships(data), path.membershipId),
  },
  updateMembership: {
    method: 'patch',
    url: '/memberships/{membershipId}',
    handleRequest: ({ path, body }, data) =>
      Object.assign(findEntity(data.memberships, path.membershipId), body),
  },
  resendInvitation: {
    method: 'post',
    url: '/memberships/{membershipId}/resend',
    handleRequest: ({ path }, data) =>
      Object.assign(findEntity(data.memberships, path.membershipId), buildInviteCode()),
  },
  revokeMembership: {
    method: 'post',
    url: '/memberships/{membershipId}/revoke',
    handleRequest: ({ path }, data) => {
      findEntity(data.memberships, path.membershipId).status = 'revoked';
    },
  },
  transferOwnership: {
    method: 'post',
    url: '/memberships/{membershipId}/transfer-ownership',
    handleRequest: ({ path }, data) => {
      const newOwner = findEntity(data.memberships, path.membershipId);
      newOwner.role = 'owner';
      findEntity(data.sites, newOwner.siteId).role = 'manager';
    },
  },
};
