import type { Command } from '@/api/generated';

import { findEntity, generateId, insertEntity, SITE_ID } from '../entities';
import type { Routes } from '../types';

const COMMAND_LIFETIME_MS = 15_000;

export function buildCommand(overrides: Partial<Command> = {}): Command {
  const now = Date.now();
  return {
    id: generateId('command'),
    siteId: SITE_ID,
    deviceId: null,
    zoneId: null,
    actorName: null,
    action: 'on',
    value: {},
    status: 'sent',
    error: null,
    createdAt: new Date(now).toISOString(),
    expiresAt: new Date(now + COMMAND_LIFETIME_MS).toISOString(),
    ackAt: null,
    results: [],
    ...overrides,
  };
}

export const commandRoutes: Routes = {
  createCommand: {
    method: 'post',
    url: '/commands',
    handleRequest: ({ body }, data) => insertEntity(data.commands, buildCommand(body)),
  },
  getCommand: {
    method: 'get',
    url: '/commands/{commandId}',
    handleRequest: ({ path }, data) => findEntity(data.commands, path.commandId),
  },
};
