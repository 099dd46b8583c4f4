import { act, renderHook } from '@testing-library/react-native';
import { t } from 'i18next';

import '@/lib/i18n';

import {
  formatDate,
  formatElapsedTime,
  formatRemainingTime,
  formatSiteTime,
  getSiteDate,
  useNow,
  useNowSelector,
} from './time';

const NOW = Date.parse('2027-03-01T14:20:00+08:00');

describe('formatSiteTime', () => {
  it.each([
    '2027-03-28T02:30:00+08:00',
    '2027-03-28T02:30:00.123456-05:00',
    '2027-03-28T02:30:00Z',
  ])('keeps the wall clock of %s', (timestamp) => {
    expect(formatSiteTime(timestamp)).toBe('02:30');
  });

  it('keeps the date of the site when it differs from the UTC date', () => {
    expect(formatSiteTime('2027-03-02T00:10:00+08:00', 'D MMM')).toBe('2 Mar');
  });
});

describe('formatDate', () => {
  it.each([
    ['2027-03-31', '31 Mar'],
    ['2028-01-01', '1 Jan 2028'],
    ['2027-12-31T23:30:00-05:00', '31 Dec'],
  ])('formats %s as %s in 2027', (date, expected) => {
    expect(formatDate(date, '2027-03-01', t)).toBe(expected);
  });
});

describe('getSiteDate', () => {
  it.each([
    [480, '2027-03-01'],
    [-480, '2027-02-28'],
  ])('at UTC offset %i is %s', (utcOffsetMinutes, expected) => {
    expect(getSiteDate(utcOffsetMinutes, NOW)).toBe(expected);
  });
});

describe('formatElapsedTime', () => {
  it.each([
    ['2027-03-01T14:19:15+08:00', '45 s'],
    ['2027-03-01T14:07:01+08:00', '12 min'],
    ['2027-03-01T12:20:00+08:00', '2 h'],
    ['2027-03-01T04:10:00Z', '2 h 10 min'],
    ['2027-02-28T14:20:00+08:00', '1 day'],
    ['2027-02-26T10:00:00+08:00', '3 days'],
  ])('formats the time since %s as %s', (timestamp, expected) => {
    expect(formatElapsedTime(timestamp, NOW, t)).toBe(expected);
  });

  it('clamps to zero when the clock of the phone is behind', () => {
    expect(formatElapsedTime('2027-03-01T14:20:05+08:00', NOW, t)).toBe('0 s');
  });
});

describe('formatRemainingTime', () => {
  it.each([
    ['2027-03-01T14:30:00.800+08:00', '10 min'],
    ['2027-03-01T14:29:58+08:00', '10 min'],
    ['2027-03-01T15:19:50+08:00', '1 h'],
    ['2027-03-01T14:20:42+08:00', '42 s'],
    ['2027-03-01T14:19:00+08:00', '0 s'],
  ])('formats the time until %s as %s', (timestamp, expected) => {
    expect(formatRemainingTime(timestamp, NOW, t)).toBe(expected);
  });
});

describe('useNow', () => {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));

  it('advances every second', () => {
    const { result } = renderHook(useNow);

    act(() => jest.advanceTimersByTime(3000));

    expect(result.current).toBe(NOW + 3000);
  });

  it('keeps advancing after another caller unmounts', () => {
    const firstCaller = renderHook(useNow);
    const secondCaller = renderHook(useNow);

    firstCaller.unmount();
    act(() => jest.advanceTimersByTime(1000));

    expect(secondCaller.result.current).toBe(NOW + 1000);
  });
});

describe('useNowSelector', () => {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));

  it('re-renders only when the selected value changes', () => {
    const useMinuteCount = jest.fn(() => useNowSelector((now) => Math.floor((now - NOW) / 60_000)));
    const { result } = renderHook(useMinuteCount);

    act(() => jest.advanceTimersByTime(59_000));
    act(() => jest.advanceTimersByTime(1000));

    expect(result.current).toBe(1);
    expect(useMinuteCount).toHaveBeenCalledTimes(2);
  });
});
