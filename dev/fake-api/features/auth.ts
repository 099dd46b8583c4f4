import type { User } from '@/api/generated';

import { TIMESTAMP } from '../entities';
import type { Routes } from '../types';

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

export const authRoutes: Routes = {
  signUp: {
    method: 'post',
    url: '/auth/signup',
    handleRequest: ({ body }, data) => {
      data.user = buildUser({ email: body.email, displayName: body.displayName ?? '' });
      return { token: SESSION_TOKEN, user: data.user };
    },
  },
  signIn: {
    method: 'post',
    url: '/auth/signin',
    handleRequest: (_request, data) => ({ token: SESSION_TOKEN, user: data.user }),
  },
  signOut: { method: 'post', url: '/auth/signout', handleRequest: () => undefined },
  getCurrentUser: { method: 'get', url: '/me', handleRequest: (_request, data) => data.user },
};
