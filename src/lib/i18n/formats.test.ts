import { formatDecimalInput } from '@/features/energy-policy/decimal-input';
import { i18n } from '@/lib/i18n';
import { formatDate, formatMinutes, formatRelativeDay, formatWeekday } from '@/lib/time';
import { formatDays } from '@/lib/time-window';

const { t } = i18n;

beforeEach(() => i18n.changeLanguage('vi'));

it('formats Vietnamese dates', () => {
  expect(formatRelativeDay('2026-02-02', '2026-02-06', t)).toBe('Thứ Hai, 2/2');
  expect(formatDate('2025-12-31', '2026-02-06', t)).toBe('31/12/2025');
});

it('abbreviates Vietnamese weekdays', () => {
  expect(formatDays([1, 2, 3, 0], t)).toBe('T2–T4, CN');
});

it('formats Vietnamese durations', () => {
  expect(formatMinutes(90, t)).toBe('1 giờ 30 phút');
});

it('uses Vietnamese decimal and group separators', () => {
  expect(t('climate.degrees', { value: 24.6 })).toBe('24,6°');
  expect(t('automation.constantLight.lux', { lux: 1260 })).toBe('1.260 lx');
});

it('formats field text with a decimal comma and no group separator', () => {
  expect(formatDecimalInput(1260.5)).toBe('1260,5');
});

it('restores English weekdays when the language changes back', async () => {
  await i18n.changeLanguage('en');

  expect(formatWeekday(1, 'long')).toBe('Monday');
});
