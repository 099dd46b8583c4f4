import { createNumberFormatters } from '@/lib/number-format';

const { formatKwh, formatPercent, formatMoney } = createNumberFormatters('en');

it.each([
  [0, '0'],
  [0.042, '0.04'],
  [74.24, '74.2'],
  [99.96, '100'],
  [212.4, '212'],
  [1260, '1,260'],
  [-18.94, '-18.9'],
  [-0.001, '0'],
])('formats %d kWh as "%s"', (kwh, expectedText) => {
  expect(formatKwh(kwh)).toBe(expectedText);
});

it.each([
  [41.1, '41%'],
  [-12.6, '-13%'],
  [-0.2, '0%'],
])('formats %d percent as "%s"', (percent, expectedText) => {
  expect(formatPercent(percent)).toBe(expectedText);
});

it.each([
  [12.5, 'USD', '$12.50'],
  [1550.4, 'EUR', '€1,550'],
  [42, 'JPY', '¥42'],
])('formats %d %s as "%s"', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});

it("uses the locale's separators", () => {
  expect([74.2, 1260].map(createNumberFormatters('vi').formatKwh)).toEqual(['74,2', '1.260']);
});
