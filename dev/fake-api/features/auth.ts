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
    photoPath: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

function startSession(data: FakeData, inviteCode?: string): Session {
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
  updateCurrentUser: {
    method: 'patch',
    url: '/me',
    handleRequest: ({ body }, data) => Object.assign(data.user, body),
  },
  uploadPhoto: {
    method: 'put',
    url: '/me/photo',
    handleRequest: (_request, { user }) =>
      Object.assign(user, { photoPath: `/users/${user.id}/photo` }),
  },
  deletePhoto: {
    method: 'delete',
    url: '/me/photo',
    handleRequest: (_request, { user }) => {
      user.photoPath = null;
    },
  },
  changePassword: { method: 'post', url: '/me/password', handleRequest: () => undefined },
  deleteAccount: { method: 'post', url: '/me/delete', handleRequest: () => undefined },
  signOutEverywhere: {
    method: 'post',
    url: '/auth/signout-everywhere',
    handleRequest: () => undefined,
  },
  requestPasswordReset: {
    method: 'post',
    url: '/auth/password-reset',
    handleRequest: () => undefined,
  },
  resetPassword: {
    method: 'post',
    url: '/auth/password-reset/confirm',
    handleRequest: (_request, data) => startSession(data),
  },
};
