import { useSite } from '@/features/sites/hooks/use-site';
import { useSiteToday } from '@/lib/time';

const UTC_SITE = { timezone: 'UTC', utcOffsetMinutes: 0 };

/** Returns the site's timezone and date, or those of UTC until the site has loaded. */
export function useSiteClock(siteId: string) {
  const { timezone, utcOffsetMinutes } = useSite(siteId).data ?? UTC_SITE;
  return { timezone, utcOffsetMinutes, today: useSiteToday(utcOffsetMinutes) };
}
