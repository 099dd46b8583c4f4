import type { TFunction } from 'i18next';

import type { Timezone } from '@/api/generated';
import type { Option } from '@/components/ui';

const MINUTES_PER_HOUR = 60;

/** Search keywords for large cities that no IANA name or alias mentions. */
const OTHER_CITIES: Record<string, string[]> = {
  'America/Chicago': ['Dallas', 'Houston'],
  'America/Los_Angeles': ['San Francisco', 'Seattle'],
  'America/New_York': ['Boston', 'Miami', 'Washington'],
  'Asia/Dubai': ['Abu Dhabi'],
  'Asia/Ho_Chi_Minh': ['Hanoi', 'Danang', 'Haiphong', 'Can Tho'],
  'Asia/Kolkata': ['Bengaluru', 'Mumbai', 'New Delhi'],
  'Asia/Shanghai': ['Beijing', 'Guangzhou', 'Shenzhen'],
  'Asia/Tokyo': ['Osaka'],
};

/** Returns the entry whose IANA name or legacy alias is `name`. */
export function findTimezone(timezones: Timezone[], name: string): Timezone | undefined {
  return timezones.find((timezone) => timezone.name === name || timezone.aliases.includes(name));
}

/** Returns "Ho Chi Minh" for the IANA name "Asia/Ho_Chi_Minh". */
export function getTimezoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "+5:30" for an `offsetMinutes` of 330, and an empty string for 0. */
function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return '';
  }
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  return minutes === 0 ? `${sign}${hours}` : `${sign}${hours}:${minutes}`;
}

function buildTimezoneOption(timezone: Timezone, t: TFunction): Option {
  const { name, city, country, utcOffsetMinutes, aliases } = timezone;
  return {
    value: name,
    label: t('sites.form.timezoneOption', { city, offset: formatUtcOffset(utcOffsetMinutes) }),
    description: country,
    keywords: [name, ...aliases, ...(OTHER_CITIES[name] ?? [])],
  };
}

/** Returns an option for each timezone, starting with `selectedName`. */
export function buildTimezoneOptions(
  timezones: Timezone[],
  selectedName: string,
  t: TFunction,
): Option[] {
  return [
    ...timezones.filter(({ name }) => name === selectedName),
    ...timezones.filter(({ name }) => name !== selectedName),
  ].map((timezone) => buildTimezoneOption(timezone, t));
}
