import type { TFunction } from 'i18next';

import type { ZoneActivity } from '@/api/generated';

export function describeActivityChange(entry: ZoneActivity, t: TFunction): string {
  const { kind, mode, level, deviceName } = entry;
  if (kind !== 'lights_changed') {
    return t(`zones.activity.changes.${kind}`, { mode: t(`zones.modes.${mode}`) });
  }
  if (level === null) {
    return t('zones.activity.changes.scene');
  }
  return deviceName
    ? t(`zones.activity.changes.${level ? 'deviceOn' : 'deviceOff'}`, { name: deviceName, level })
    : t(`zones.activity.changes.${level ? 'lightsOn' : 'lightsOff'}`, { level });
}

export function describeActivityCause({ cause, actorName }: ZoneActivity, t: TFunction): string {
  return actorName && (cause === 'user' || cause === 'scene' || cause === 'authorised_entry')
    ? t(`zones.activity.namedCauses.${cause}`, { name: actorName })
    : t(`zones.activity.causes.${cause}`);
}
