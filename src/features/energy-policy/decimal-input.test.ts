import { createDecimalSchema, formatDecimalInput } from '@/features/energy-policy/decimal-input';
import { i18n } from '@/lib/i18n';

const schema = createDecimalSchema(i18n.t);
const getErrorMessage = (text) => schema.safeParse(text).error.issues[0].message;

it.each([
  [' 180 ', 180],
  ['0,25', 0.25],
  ['0,298', 0.298],
  ['.5', 0.5],
  ['１８０', 180],
  ['1 250', 1250],
  ['1\u202f250,5', 1250.5],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1.250.000', 1250000],
  ['  ', null],
])('parses "%s" as %p', (text, expectedValue) => {
  expect(schema.parse(text)).toBe(expectedValue);
});

it.each([
  ['1,250', 'Type 1250 or 1.25.'],
  ['2.500', 'Type 2500 or 2.5.'],
  ['1.125', 'Type 1125 or 1.1250.'],
])('rejects the ambiguous "%s" with both readings', (text, expectedMessage) => {
  expect(getErrorMessage(text)).toContain(expectedMessage);
});

it.each(['abc', '1e3', '0x10', '1,2,3', '1,250,5', '12 5', '.'])('rejects "%s"', (text) => {
  expect(getErrorMessage(text)).toMatch(/^Enter a number/);
});

it.each([null, 0, 1.125, 1260.5])('round-trips the stored value %p', (value) => {
  expect(schema.parse(formatDecimalInput(value))).toBe(value);
});
