import type { TFunction } from 'i18next';

import type { Zone, ZoneStatus } from '@/api/generated';
import { isZoneLit, isZoneOffline } from '@/features/zones/zone-filters';
import { formatRemainingTime, formatSiteTime, formatUpcomingTime } from '@/lib/time';

/** `now` is in epoch milliseconds, and `today` is the site's ISO 8601 date. */
type SiteClock = { now: number; today: string };

export function getOverrideCause({ cause }: ZoneStatus): 'user' | 'scene' | 'wall_switch' {
  return cause === 'user' || cause === 'scene' ? cause : 'wall_switch';
}

/** Counts down to `rearmAt`, unless a schedule boundary changes the mode first. */
function describeDisarmedZone(zone: Zone, disarmedAt: string, now: number, t: TFunction): string {
  const { rearmAt, calendar } = zone;
  const boundaryTime = calendar.nextBoundaryAt ? Date.parse(calendar.nextBoundaryAt) : Infinity;
  if (!rearmAt || Date.parse(rearmAt) <= now || Date.parse(rearmAt) >= boundaryTime) {
    return t('zones.status.disarmed', { time: formatSiteTime(disarmedAt) });
  }
  return t('zones.status.rearmCountdown', { duration: formatRemainingTime(rearmAt, now, t) });
}

/** Returns why a zone's lights are in their current state. */
export function describeZoneStatus(zone: Zone, { now, today }: SiteClock, t: TFunction): string {
  const { code, until, actorName } = zone.status;
  const time = until && formatUpcomingTime(until, today, t);

  if (zone.disarmedAt && code !== 'override') {
    return describeDisarmedZone(zone, zone.disarmedAt, now, t);
  }
  switch (code) {
    case 'override': {
      const cause = getOverrideCause(zone.status);
      // The server does not send a person's name to an occupant.
      const key = cause === 'user' && actorName === null ? 'unnamedUser' : cause;
      return t(`zones.status.override.${key}`, { name: actorName, time });
    }
    case 'holding_lux':
      return t(`zones.status.${zone.daylightHarvest ? 'holdingLuxWithDaylight' : code}`, {
        lux: zone.luxTarget ?? 0,
      });
    case 'vacancy_countdown':
    case 'standby_countdown':
      return until && now < Date.parse(until)
        ? t(`zones.status.${code}`, { duration: formatRemainingTime(until, now, t) })
        : t(`zones.status.elapsed.${code}`, { time });
    case 'armed':
    case 'manual':
    case 'off': {
      const key = code === 'off' && zone.calendar.closedDayId ? 'closedDay' : code;
      return time ? t(`zones.status.until.${key}`, { time }) : t(`zones.status.${key}`);
    }
    default:
      return t(`zones.status.${code}`);
  }
}

export function describeLightLevel(zone: Zone, t: TFunction): string {
  if (isZoneOffline(zone)) {
    return t('zones.card.lightsUnknown');
  }
  return isZoneLit(zone)
    ? t('zones.lights.level', { level: zone.lights.level })
    : t('zones.card.lightsOff');
}
