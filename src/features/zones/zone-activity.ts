import type { TFunction } from 'i18next';

import type { ZoneActivity } from '@/api/generated';

export function describeActivityChange({ kind, mode, level }: ZoneActivity, t: TFunction): string {
  if (kind !== 'lights_changed') {
    return t(`zones.activity.changes.${kind}`, { mode: t(`zones.modes.${mode}`) });
  }
  return level
    ? t('zones.activity.changes.lightsOn', { level })
    : t('zones.activity.changes.lightsOff');
}

export function describeActivityCause({ cause, actorName }: ZoneActivity, t: TFunction): string {
  return actorName && (cause === 'user' || cause === 'scene')
    ? t(`zones.activity.namedCauses.${cause}`, { name: actorName })
    : t(`zones.activity.causes.${cause}`);
}
