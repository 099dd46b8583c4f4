import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type { ListMembershipsData, MembershipPage } from '@/api/generated';
import {
  getMembershipOptions,
  listMembershipsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';

const SEARCH_GC_TIME_MS = 60_000;

type PeopleFilters = Omit<NonNullable<ListMembershipsData['query']>, 'cursor'>;

function mergePages({ pages }: InfiniteData<MembershipPage>) {
  // A person who joins between two page requests changes sort position and can be on both pages.
  const peopleById = new Map(
    pages.flatMap((page) => page.results).map((person) => [person.id, person]),
  );
  return { people: [...peopleById.values()], count: pages[0]?.count ?? 0 };
}

/** Pages through a site's people. The previous result stays in `data` while new `filters` load. */
export function usePeople(siteId: string, { search, ...filters }: PeopleFilters = {}) {
  return useInfiniteQuery({
    ...listMembershipsInfiniteOptions({
      path: { siteId },
      query: { ...filters, search: search || undefined },
    }),
    initialPageParam: { path: { siteId } },
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    // A finite `gcTime` keeps search results out of the persisted cache.
    gcTime: search ? SEARCH_GC_TIME_MS : Infinity,
  });
}

export function usePerson(membershipId: string, { isEnabled }: { isEnabled: boolean }) {
  return useQuery({ ...getMembershipOptions({ path: { membershipId } }), enabled: isEnabled });
}
