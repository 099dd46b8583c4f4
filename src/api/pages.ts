import type { InfiniteData } from '@tanstack/react-query';

export function flattenPages<Item>({ pages }: InfiniteData<{ results: Item[] }>): Item[] {
  return pages.flatMap((page) => page.results);
}
