import { buildExportFileName, getSavings, getScaledTodayBaseline } from '@/features/energy/report';
import { buildEnergyReport, buildMeterUse } from '@dev/fake-api';

it('does not treat a floating-point error as exceeding the baseline', () => {
  const report = buildEnergyReport({ savedKwh: -1e-12, savingsPercent: -1e-12 });

  expect(getSavings(report).outcome).toBe('saved');
});

it.each([
  [300, null],
  [225, 25],
])('derives the scaled part of a three-day baseline of %d kWh', (baselineKwh, expectedKwh) => {
  const report = buildEnergyReport({ baselineKwh, comparedDayCount: 3 });

  expect(getScaledTodayBaseline(report)).toBe(expectedKwh);
});

it('removes path characters from the meter name in a file name', () => {
  const meter = buildMeterUse({ name: 'A/C: Tầng #2.' });
  const report = buildEnergyReport({ meters: [meter], lastDate: '2027-01-10' });

  expect(buildExportFileName(report, meter.id)).toBe('energy-a-c-tầng-2-2027-01-04-2027-01-10.csv');
});
