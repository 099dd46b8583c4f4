import type { TFunction } from 'i18next';

import type { AccessGroup, Membership } from '@/api/generated';

export function filterPersonGroups(person: Membership, groups: AccessGroup[] = []): AccessGroup[] {
  return groups.filter((group) => person.groupIds.includes(group.id));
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
          t('people.doorCount', { count: person.doorCount }),
          person.zoneId && site.zoneNames?.[person.zoneId],
        ]
      : [roleName, t('people.allDoors')];

  return parts.filter(Boolean).join(' · ');
}
