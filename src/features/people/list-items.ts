import type { Membership } from '@/api/generated';

const SECTIONS = ['invited', 'active'] as const;

type Section = (typeof SECTIONS)[number];

export type PeopleListItem =
  | { type: 'header'; key: Section }
  | { type: Section; key: string; person: Membership; isFirst: boolean; isLast: boolean };

/** Flattens `people` into a header and its rows for each section that has any. */
export function buildListItems(people: Membership[]): PeopleListItem[] {
  return SECTIONS.flatMap((section): PeopleListItem[] => {
    const rows = people
      .filter((person) => person.status === section)
      .map((person, index, { length }) => ({
        type: section,
        key: person.id,
        person,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return rows.length > 0 ? [{ type: 'header', key: section }, ...rows] : [];
  });
}
