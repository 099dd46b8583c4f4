import { t } from 'i18next';

import '@/lib/i18n';

import { formatGrantTerms, getGrantStatus } from './grant-terms';
import { UNLIMITED_TERMS } from './presets';

const FRIDAY_NIGHT = { days: [5], from: '22:00', to: '06:00', validUntil: '2027-03-05' };
const MONDAY_DAYTIME = {
  days: [1],
  from: '08:00',
  to: '18:00',
  endsNextDay: false,
  validUntil: '2027-03-05',
};

it.each([
  [{}, '2027-03-01T12:00:00', 'valid'],
  [{ validFrom: '2027-03-02' }, '2027-03-01T23:59:59', 'upcoming'],
  [{ validFrom: '2027-03-02' }, '2027-03-02T00:00:00', 'valid'],
  [{ validUntil: '2027-03-01' }, '2027-03-01T23:59:59', 'valid'],
  [{ validUntil: '2027-03-01' }, '2027-03-02T00:00:00', 'expired'],
  [FRIDAY_NIGHT, '2027-03-06T05:59:59', 'valid'],
  [FRIDAY_NIGHT, '2027-03-06T06:00:00', 'expired'],
  [MONDAY_DAYTIME, '2027-03-01T17:59:59', 'valid'],
  [MONDAY_DAYTIME, '2027-03-02T10:00:00', 'expired'],
])('the status of %j at site time %s is %s', (overrides, siteTime, expected) => {
  const now = Date.parse(`${siteTime}+08:00`);

  expect(getGrantStatus({ ...UNLIMITED_TERMS, ...overrides }, 480, now)).toBe(expected);
});

it.each([
  [null, null, 'Always'],
  ['2027-02-01', null, 'Always'],
  ['2027-03-08', null, 'Always · from 8 Mar'],
  ['2027-02-01', '2027-03-31', 'Always · until 31 Mar'],
  ['2027-03-08', '2028-03-07', 'Always · 8 Mar to 7 Mar 2028'],
  ['2027-03-01', '2027-03-01', 'Today only · all day'],
  ['2027-03-02', '2027-03-02', '2 Mar only · all day'],
])('formats validity from %s until %s as "%s"', (validFrom, validUntil, expected) => {
  const terms = { ...UNLIMITED_TERMS, validFrom, validUntil };

  expect(formatGrantTerms(terms, '2027-03-01', t)).toBe(expected);
});

it('formats a single day by its date and times, without weekdays', () => {
  const terms = {
    ...UNLIMITED_TERMS,
    ...MONDAY_DAYTIME,
    validFrom: '2027-03-08',
    validUntil: '2027-03-08',
  };

  expect(formatGrantTerms(terms, '2027-03-01', t)).toBe('8 Mar only · 08:00 – 18:00');
});

it('states that a grant excludes closed days', () => {
  const terms = { ...UNLIMITED_TERMS, validOnClosedDays: false };

  expect(formatGrantTerms(terms, '2027-03-01', t)).toBe('Always · not on closed days');
});
