import { createLimitsSchema } from '@/features/device-detail/limits-schema';
import { i18n } from '@/lib/i18n';

const parseLimits = (overrides) =>
  createLimitsSchema(i18n.t).safeParse({
    minTempC: '5',
    maxTempC: '35',
    tempDelayMin: '0',
    ...overrides,
  });

test.each([
  [{ minTempC: ' −18,5 ' }, { minTempC: -18.5 }],
  [{ minTempC: '0.3', maxTempC: '2.3' }, { maxTempC: 2.3 }],
  [{ tempDelayMin: '' }, { tempDelayMin: 0 }],
])('parses %j', (input, expected) => {
  expect(parseLimits(input).data).toMatchObject(expected);
});

test.each([
  ['minTempC', ''],
  ['minTempC', '-101'],
  ['maxTempC', 'warm'],
  ['maxTempC', '6,9'],
  ['tempDelayMin', '1.5'],
  ['tempDelayMin', '241'],
])('rejects %s of "%s"', (name, text) => {
  expect(parseLimits({ [name]: text }).error.issues[0].path).toEqual([name]);
});
