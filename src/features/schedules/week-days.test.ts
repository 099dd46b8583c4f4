import { t } from 'i18next';

import '@/lib/i18n';
import { buildClosedDay, buildScene, buildSchedule } from '@dev/fake-api';

import { buildWeekDays } from './week-days';

const SUNDAY = '2027-02-07';
const OVERNIGHT = { start: '22:00', end: '06:00', endsNextDay: true };

function buildWeek(sources) {
  return buildWeekDays({ schedules: [], closedDays: [], scenes: [], ...sources }, SUNDAY, t);
}

function listRanges(overrides) {
  return buildWeek({ schedules: [buildSchedule(overrides)] }).flatMap(({ date, segments }) =>
    segments.map(({ startMinute, endMinute }) => [date, startMinute, endMinute]),
  );
}

it('splits a Sunday night window at midnight and wraps it to Monday', () => {
  expect(listRanges({ ...OVERNIGHT, days: [0] })).toEqual([
    ['2027-02-01', 0, 360],
    ['2027-02-07', 1320, 1440],
  ]);
});

it('adds no segment after a window that ends at midnight', () => {
  expect(listRanges({ ...OVERNIGHT, days: [2], end: '00:00' })).toEqual([
    ['2027-02-02', 1320, 1440],
  ]);
});

it('omits a disabled schedule', () => {
  expect(listRanges({ enabled: false })).toEqual([]);
});

it('sets the tone and label of each segment from its target', () => {
  const scene = buildScene({ name: 'Cleaning' });
  const schedules = [
    buildSchedule({ start: '19:00', end: '22:00', targetMode: 'stealth' }),
    buildSchedule({ targetMode: null, sceneId: scene.id }),
  ];

  expect(buildWeek({ schedules, scenes: [scene] })[0].segments).toMatchObject([
    { tone: 'scene', label: 'Cleaning scene' },
    { tone: 'secondary', label: 'Stealth' },
  ]);
});

it('replaces schedules only on the dates of a closed day', () => {
  const week = buildWeek({
    schedules: [buildSchedule({ ...OVERNIGHT, days: [1] })],
    closedDays: [buildClosedDay({ firstDate: '2027-01-30', lastDate: '2027-02-01' })],
  });

  expect(week[0].segments).toEqual([
    { startMinute: 0, endMinute: 1440, tone: 'closed', label: 'Closed: Lunar New Year' },
  ]);
  expect(week[1].segments).toMatchObject([{ startMinute: 0, endMinute: 360, label: 'Auto' }]);
});

it('keeps only Anti-theft schedules on a closed day', () => {
  const schedules = [
    buildSchedule({ days: [0] }),
    buildSchedule({ ...OVERNIGHT, days: [6, 0], targetMode: 'antitheft' }),
  ];
  const closedDays = [buildClosedDay({ firstDate: SUNDAY, lastDate: SUNDAY })];

  expect(buildWeek({ schedules, closedDays })[6].segments).toMatchObject([
    { startMinute: 0, endMinute: 360, label: 'Anti-theft' },
    { startMinute: 360, endMinute: 1320, tone: 'closed' },
    { startMinute: 1320, endMinute: 1440, label: 'Anti-theft' },
  ]);
});
