import type { ZoneSuggestions, ZoneTimeline } from '@/api/generated';

import { TIMESTAMP } from '../entities';
import type { Routes } from '../types';

export function buildZoneTimeline(overrides: Partial<ZoneTimeline> = {}): ZoneTimeline {
  return {
    date: TIMESTAMP.slice(0, 10),
    occupied: { totalMinutes: 0, segments: [] },
    lit: { totalMinutes: 0, segments: [] },
    ...overrides,
  };
}

export function buildZoneSuggestions(overrides: Partial<ZoneSuggestions> = {}): ZoneSuggestions {
  return {
    historyDays: 28,
    minHistoryDays: 7,
    timeoutOptions: [],
    suggestedTimeoutMin: null,
    emptyWindows: [],
    ...overrides,
  };
}

export const occupancyRoutes: Routes = {
  getZoneTimeline: {
    method: 'get',
    url: '/zones/{zoneId}/timeline',
    handleRequest: ({ query }) => buildZoneTimeline(query),
  },
  getZoneSuggestions: {
    method: 'get',
    url: '/zones/{zoneId}/suggestions',
    handleRequest: () => buildZoneSuggestions(),
  },
};
