import type { TFunction } from 'i18next';

import type { Zone } from '@/api/generated';
import { isZoneLit } from '@/features/zones/zone-filters';
import { formatRemainingTime, formatSiteTime } from '@/lib/time';

/** Returns why a zone's lights are in their current state. `now` is in epoch milliseconds. */
export function describeZoneStatus(
  { code, until, actorName }: Zone['status'],
  now: number,
  t: TFunction,
): string {
  if (code === 'override' && until) {
    const time = formatSiteTime(until);
    return actorName === null
      ? t('zones.status.wallSwitchOverride', { time })
      : t('zones.status.override', { name: actorName, time });
  }
  if (code === 'vacancy_countdown' && until) {
    return now < Date.parse(until)
      ? t('zones.status.vacancy_countdown', { duration: formatRemainingTime(until, now, t) })
      : t('zones.status.vacancyElapsed', { time: formatSiteTime(until) });
  }
  return t(`zones.status.${code}`);
}

export function describeLightLevel(zone: Zone, t: TFunction): string {
  return isZoneLit(zone)
    ? t('zones.lights.level', { level: zone.lights.level })
    : t('zones.card.lightsOff');
}
