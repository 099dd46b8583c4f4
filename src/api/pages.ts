import type { InfiniteData } from '@tanstack/react-query';

export function flattenPages<Item>({ pages }: InfiniteData<{ results: Item[] }>): Item[] {
  return pages.flatMap((page) => page.results);
}

type DatedItem = { id: string; at: string };

/**
 * Inserts `item` into `pages`, which are ordered newest first, unless it is present or belongs to
 * a page that is not loaded.
 */
export function insertByTime<Page extends { nextCursor: string | null; results: DatedItem[] }>(
  pages: Page[],
  item: Page['results'][number],
): Page[] {
  if (pages.some(({ results }) => results.some(({ id }) => id === item.id))) {
    return pages;
  }
  const isOlder = ({ at }: DatedItem) => Date.parse(at) <= Date.parse(item.at);
  const targetPage = pages.find((page) => page.nextCursor === null || page.results.some(isOlder));
  return pages.map((page) => {
    if (page !== targetPage) {
      return page;
    }
    const newerItems = page.results.filter((other) => !isOlder(other));
    return { ...page, results: [...newerItems, item, ...page.results.filter(isOlder)] };
  });
}
