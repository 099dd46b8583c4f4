import type { Session, User } from '@/api/generated';

import { TIMESTAMP } from '../entities';
import type { FakeData, Routes } from '../types';
import { insertInvitedSite } from './invitations';

export const SESSION_TOKEN = 'session-token';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-0',
    email: 'alex@example.com',
    displayName: 'Alex Tran',
    locale: 'en',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

function startSession(data: FakeData, inviteCode: string | undefined): Session {
  if (inviteCode) {
    insertInvitedSite(data);
  }
  return { token: SESSION_TOKEN, user: data.user };
}

export const authRoutes: Routes = {
  signUp: {
    method: 'post',
    url: '/auth/signup',
    handleRequest: ({ body }, data) => {
      data.user = buildUser({ email: body.email, displayName: body.displayName ?? '' });
      return startSession(data, body.inviteCode);
    },
  },
  signIn: {
    method: 'post',
    url: '/auth/signin',
    handleRequest: ({ body }, data) => startSession(data, body.inviteCode),
  },
  signOut: { method: 'post', url: '/auth/signout', handleRequest: () => undefined },
  getCurrentUser: { method: 'get', url: '/me', handleRequest: (_request, data) => data.user },
};
