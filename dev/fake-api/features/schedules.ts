import type { ClosedDay, ErrorResponse, Schedule } from '@/api/generated';

import { findEntity, generateId, insertEntity } from '../entities';
import { buildApiError, type FakeApiError } from '../errors';
import type { Routes } from '../types';

export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: generateId('schedule'),
    zoneId: generateId('zone'),
    days: [1, 2, 3, 4, 5],
    start: '08:00',
    end: '19:00',
    endsNextDay: false,
    targetMode: 'auto',
    sceneId: null,
    enabled: true,
    ...overrides,
  };
}

export function buildClosedDay(overrides: Partial<ClosedDay> = {}): ClosedDay {
  return {
    id: generateId('closed-day'),
    name: 'Lunar New Year',
    firstDate: '2027-02-06',
    lastDate: '2027-02-08',
    mode: 'off',
    zoneIds: [],
    ...overrides,
  };
}

export function buildConflictError(overrides: ErrorResponse['params'] = {}): FakeApiError {
  return buildApiError(
    400,
    'schedule_conflict',
    'start',
    {},
    {
      zoneName: 'Open office',
      day: '1',
      start: '09:00',
      end: '18:00',
      targetMode: 'auto',
      sceneName: '',
      ...overrides,
    },
  );
}

export const scheduleRoutes: Routes = {
  listSchedules: {
    method: 'get',
    url: '/sites/{siteId}/schedules',
    handleRequest: (_request, data) => data.schedules,
  },
  createSchedule: {
    method: 'post',
    url: '/zones/{zoneId}/schedules',
    handleRequest: ({ path, body }, data) =>
      insertEntity(data.schedules, buildSchedule({ ...path, ...body })),
  },
  updateSchedule: {
    method: 'patch',
    url: '/schedules/{scheduleId}',
    handleRequest: ({ path, body }, data) =>
      Object.assign(findEntity(data.schedules, path.scheduleId), body),
  },
  copySchedule: {
    method: 'post',
    url: '/schedules/{scheduleId}/copy',
    handleRequest: ({ path, body }, data) => {
      const source = findEntity(data.schedules, path.scheduleId);
      return body.zoneIds.map((zoneId) =>
        insertEntity(data.schedules, { ...source, id: generateId('schedule'), zoneId }),
      );
    },
  },
  deleteSchedule: {
    method: 'delete',
    url: '/schedules/{scheduleId}',
    handleRequest: ({ path }, data) => {
      data.schedules = data.schedules.filter(({ id }) => id !== path.scheduleId);
    },
  },
  listClosedDays: {
    method: 'get',
    url: '/sites/{siteId}/closed-days',
    handleRequest: (_request, data) => data.closedDays,
  },
  createClosedDay: {
    method: 'post',
    url: '/sites/{siteId}/closed-days',
    handleRequest: ({ body }, data) => insertEntity(data.closedDays, buildClosedDay(body)),
  },
  updateClosedDay: {
    method: 'put',
    url: '/closed-days/{closedDayId}',
    handleRequest: ({ path, body }, data) =>
      Object.assign(findEntity(data.closedDays, path.closedDayId), body),
  },
  deleteClosedDay: {
    method: 'delete',
    url: '/closed-days/{closedDayId}',
    handleRequest: ({ path }, data) => {
      data.closedDays = data.closedDays.filter(({ id }) => id !== path.closedDayId);
    },
  },
};
