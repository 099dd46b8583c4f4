import '@/lib/i18n';

import { render, screen } from '@testing-library/react-native';

import { WeekStrip } from './week-strip';

jest.useFakeTimers({ now: Date.parse('2027-03-02T01:00:00+08:00') });

it("describes each day to screen readers, and marks the site's current day", () => {
  const days = [
    { date: '2027-03-01', segments: [{ startMinute: 1260, endMinute: 1440 }] },
    { date: '2027-03-02', segments: [{ startMinute: 0, endMinute: 1440, label: 'Auto' }] },
    { date: '2027-03-03', segments: [] },
  ];

  render(<WeekStrip days={days} utcOffsetMinutes={480} />);

  expect(screen.getAllByRole('img').map((row) => row.props['aria-label'])).toEqual([
    'Monday: 21:00 – 24:00',
    'Tuesday, today: Auto all day',
    'Wednesday: none',
  ]);
});
