import { buildSavingsStat, buildTodayStat } from '@/features/zones/energy-stats';
import { i18n } from '@/lib/i18n';
import { createNumberFormatters } from '@/lib/number-format';
import { buildEnergyBaseline, buildEnergyReport } from '@dev/fake-api';

const formatters = createNumberFormatters('en');
const noBaseline = buildEnergyBaseline({ kwhPerDay: null, origin: null });

it.each([
  ['38%', 'Saved', { savingsPercent: 38.2 }],
  ['12%', 'Over baseline', { savingsPercent: -12 }],
  ['–', 'Saved', {}],
  ['–', 'No baseline', { baseline: noBaseline }],
  [
    'Day 3 of 7',
    'Measuring',
    { baseline: { ...noBaseline, isMeasuring: true, measuredDayCount: 2 } },
  ],
])('builds the savings figure "%s %s"', (value, label, overrides) => {
  const report = buildEnergyReport({ savingsPercent: null, ...overrides });

  expect(buildSavingsStat(report, formatters, i18n.t)).toMatchObject({ value, label });
});

it('does not show missing meter data as 0 kWh', () => {
  expect(buildTodayStat(null, formatters, i18n.t).value).toBe('–');
});
