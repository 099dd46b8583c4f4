import type { TFunction } from 'i18next';

import type { Zone, ZoneMode } from '@/api/generated';

const ECO_ZONE_MODES: readonly ZoneMode[] = ['auto', 'stealth'];

/** Returns the Air-con card's status line, such as "Cooling · eco 26° when empty". */
export function describeAirconStatus(zone: Zone, t: TFunction): string {
  const { count, onCount, isEco, ecoSetpointC } = zone.aircon;
  if (onCount === 0) {
    return t('climate.off');
  }

  const parts: string[] = [t(`climate.activities.${zone.airconMode}`)];
  if (onCount < count) {
    parts.push(t('climate.onCount', { onCount, count }));
  }
  if (isEco) {
    parts.push(t('climate.ecoActive'));
  } else if (ECO_ZONE_MODES.includes(zone.mode) && zone.occupancy !== 'no_sensor') {
    const temperature = t('climate.degrees', { value: ecoSetpointC });
    parts.push(t('climate.ecoWhenVacant', { temperature }));
  }
  return parts.join(' · ');
}
