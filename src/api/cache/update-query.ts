import { type DataTag, noop, type QueryClient, type QueryKey } from '@tanstack/react-query';

type Entity = { id: string; revision?: number };

/**
 * Applies `update` to a query's data. A response that is in flight may predate the change, so
 * `update` is applied to that response too and must be idempotent.
 */
export function updateQuery<Data>(
  queryClient: QueryClient,
  { queryKey }: { queryKey: DataTag<QueryKey, Data, unknown> },
  update: (data: Data | undefined) => Data | undefined,
): void {
  const query = queryClient.getQueryCache().find({ queryKey });

  function applyUpdate(): void {
    // One change does not make up for missed events, so an invalidated query stays as old as it is.
    const isInvalidated = query?.state.isInvalidated;
    const updatedAt = isInvalidated ? query.state.dataUpdatedAt : Date.now();
    queryClient.setQueryData<Data>(queryKey, update, { updatedAt });
    if (isInvalidated) {
      query?.invalidate();
    }
  }

  applyUpdate();
  query?.promise?.then(applyUpdate, noop);
}

/** Like `updateQuery`, but leaves a list that was never fetched absent rather than partial. */
export function updateList<Item>(
  queryClient: QueryClient,
  options: { queryKey: DataTag<QueryKey, Item[], unknown> },
  update: (items: Item[]) => Item[],
): void {
  updateQuery(queryClient, options, (items) => items && update(items));
}

/** Replaces entities by id and appends new ones. An entity with a lower revision is ignored. */
export function mergeEntities<Item extends Entity>(cached: Item[], received: Item[]): Item[] {
  const entitiesById = new Map(cached.map((entity) => [entity.id, entity]));
  for (const entity of received) {
    const cachedRevision = entitiesById.get(entity.id)?.revision ?? 0;
    if ((entity.revision ?? 0) >= cachedRevision) {
      entitiesById.set(entity.id, entity);
    }
  }
  return [...entitiesById.values()];
}
