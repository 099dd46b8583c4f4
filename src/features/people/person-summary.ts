import type { TFunction } from 'i18next';

import type { AccessGroup, Membership } from '@/api/generated';

export function filterPersonGroups(person: Membership, groups: AccessGroup[] = []): AccessGroup[] {
  return groups.filter((group) => person.groupIds.includes(group.id));
}

export function formatDoorCount({ role, doorCount }: Membership, t: TFunction): string {
  return role === 'occupant' ? t('people.doorCount', { count: doorCount }) : t('people.allDoors');
}

/** Returns a row's second line, such as "Staff · 2 doors · Open office". */
export function formatPersonSummary(
  person: Membership,
  site: { groups?: AccessGroup[]; zoneNames?: Record<string, string> },
  t: TFunction,
): string {
  const roleName = t(`sites.roles.${person.role}`);
  const groupNames = filterPersonGroups(person, site.groups).map((group) => group.name);
  const parts =
    person.role === 'occupant'
      ? [
          groupNames.join(', ') || roleName,
          formatDoorCount(person, t),
          person.zoneId && site.zoneNames?.[person.zoneId],
        ]
      : [roleName, formatDoorCount(person, t)];

  return parts.filter(Boolean).join(' · ');
}
