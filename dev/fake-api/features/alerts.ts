import type { Alert } from '@/api/generated';

import { findEntity, generateId, SITE_ID, TIMESTAMP } from '../entities';
import type { Routes } from '../types';

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: generateId('alert'),
    siteId: SITE_ID,
    revision: 1,
    kind: 'intrusion',
    state: 'open',
    gatewayId: null,
    zoneId: null,
    deviceId: null,
    sourceName: 'Store room',
    at: TIMESTAMP,
    lastAt: overrides.at ?? TIMESTAMP,
    count: 1,
    value: null,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    clearedAt: null,
    ...overrides,
  };
}

export const alertRoutes: Routes = {
  listAlerts: {
    method: 'get',
    url: '/alerts',
    handleRequest: ({ query }, data) => ({
      results: data.alerts.filter(
        ({ siteId, state, kind }) =>
          siteId === query.siteId &&
          state === (query.state ?? state) &&
          kind === (query.kind ?? kind),
      ),
      next: null,
      nextCursor: null,
    }),
  },
  getAlert: {
    method: 'get',
    url: '/alerts/{alertId}',
    handleRequest: ({ path }, data) => findEntity(data.alerts, path.alertId),
  },
  acknowledgeAlert: {
    method: 'post',
    url: '/alerts/{alertId}/ack',
    handleRequest: ({ path }, data) => {
      const alert = findEntity(data.alerts, path.alertId);
      return Object.assign(alert, {
        revision: alert.revision + 1,
        state: 'acked',
        ackBy: data.user.id,
        ackByName: data.user.displayName,
        ackAt: alert.lastAt,
      });
    },
  },
};
