import type { DataTag, InfiniteData, QueryClient } from '@tanstack/react-query';

import { isCommandSettled } from '@/api/cache/commands';
import { storeDoorOpening } from '@/api/cache/doors';
import { updateQuery } from '@/api/cache/update-query';
import type {
  AccessEvent,
  AccessEventPage,
  Command,
  ExportAccessEventsData,
} from '@/api/generated';
import { listAccessEventsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { insertByTime } from '@/api/pages';

export type AccessLogFilters = NonNullable<ExportAccessEventsData['query']>;

type CachedLog = AccessEventPage | InfiniteData<AccessEventPage>;
type LogQueryKey = DataTag<ReturnType<typeof listAccessEventsQueryKey>, CachedLog, unknown>;

const DATE_LENGTH = 'YYYY-MM-DD'.length;
/** Bounds a single-page query, which is persisted and would grow with every live event. */
const MAX_SINGLE_PAGE_LENGTH = 50;

function matchesFilters(event: AccessEvent, filters: AccessLogFilters): boolean {
  // `at` is in site time, like the date filters.
  const date = event.at.slice(0, DATE_LENGTH);
  const { firstDate = date, lastDate = date } = filters;
  const fields = ['deviceId', 'userId', 'result'] as const;
  return (
    firstDate <= date &&
    date <= lastDate &&
    fields.every((field) => !filters[field] || filters[field] === event[field])
  );
}

function updateLogs(
  queryClient: QueryClient,
  siteId: string,
  update: (pages: AccessEventPage[], filters: AccessLogFilters) => AccessEventPage[],
): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: listAccessEventsQueryKey({ path: { siteId } }) });

  for (const query of queries) {
    const queryKey = query.queryKey as LogQueryKey;
    const filters = queryKey[0].query ?? {};
    updateQuery<CachedLog>(queryClient, { queryKey }, (log) => {
      if (!log) {
        return undefined;
      }
      if ('pages' in log) {
        return { ...log, pages: update(log.pages, filters) };
      }
      const [page = log] = update([log], filters);
      return { ...page, results: page.results.slice(0, MAX_SINGLE_PAGE_LENGTH) };
    });
  }
}

export function storeAccessEvent(queryClient: QueryClient, event: AccessEvent): void {
  updateLogs(queryClient, event.siteId, (pages, filters) =>
    matchesFilters(event, filters) ? insertByTime(pages, event) : pages,
  );
  if (event.result !== 'denied' && event.commandId === null) {
    storeDoorOpening(queryClient, event, { result: event.result, at: event.at });
  }
}

/** Applies a settled `open_door` command to its log row and its door. Ignores other commands. */
export function storeUnlockOutcome(queryClient: QueryClient, command: Command): void {
  if (command.action !== 'open_door' || !isCommandSettled(command)) {
    return;
  }
  const applyStatus = (event: AccessEvent) =>
    event.commandId === command.id ? { ...event, commandStatus: command.status } : event;

  updateLogs(queryClient, command.siteId, (pages) =>
    pages.map((page) => ({ ...page, results: page.results.map(applyStatus) })),
  );
  if (command.status === 'done') {
    storeDoorOpening(queryClient, command, { result: 'granted', at: command.createdAt });
  }
}
