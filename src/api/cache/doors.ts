import type { QueryClient } from '@tanstack/react-query';

import { mergeEntities, updateList } from '@/api/cache/update-query';
import type { Door, DoorOpening, DoorState } from '@/api/generated';
import { listDoorsOptions } from '@/api/generated/@tanstack/react-query.gen';

export function invalidateDoors(queryClient: QueryClient, siteId: string): Promise<void> {
  const { queryKey } = listDoorsOptions({ path: { siteId } });
  return queryClient.invalidateQueries({ queryKey });
}

/** Merges `changes` into a cached door. An unknown door is fetched, as `DoorState` is partial. */
export function storeDoor(queryClient: QueryClient, changes: Door | DoorState): void {
  const options = listDoorsOptions({ path: { siteId: changes.siteId } });
  const findDoor = (doors?: Door[]) => doors?.find(({ id }) => id === changes.id);

  if (!findDoor(queryClient.getQueryData(options.queryKey))) {
    void invalidateDoors(queryClient, changes.siteId);
  }
  updateList(queryClient, options, (doors) => {
    const door = findDoor(doors);
    const mergedDoors = door ? mergeEntities(doors, [{ ...door, ...changes }]) : doors;
    return mergedDoors.filter(({ state }) => state !== 'removed');
  });
}

/** Sets a door's `lastOpening`, unless the cached one is later than `opening`. */
export function storeDoorOpening(
  queryClient: QueryClient,
  { siteId, deviceId }: { siteId: string; deviceId: string | null },
  opening: DoorOpening,
): void {
  const isOutdated = ({ lastOpening }: Door) =>
    !lastOpening || Date.parse(lastOpening.at) <= Date.parse(opening.at);

  updateList(queryClient, listDoorsOptions({ path: { siteId } }), (doors) =>
    doors.map((door) =>
      door.id === deviceId && isOutdated(door) ? { ...door, lastOpening: opening } : door,
    ),
  );
}
