import type { QueryClient } from '@tanstack/react-query';

import {
  removeZone,
  storeCommand,
  storeDevices,
  storeGateway,
  storeReadings,
  storeZones,
} from '@/api/cache';
import { listSitesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { ServerEvents } from '@/api/socket';

type EventHandlers = {
  [Name in keyof ServerEvents]: (queryClient: QueryClient, event: ServerEvents[Name]) => void;
};

const EVENT_HANDLERS: EventHandlers = {
  'command:update': storeCommand,
  'device:state': (queryClient, { siteId, devices }) => storeDevices(queryClient, siteId, devices),
  'gateway:status': storeGateway,
  'membership:update': (queryClient) =>
    queryClient.invalidateQueries({ queryKey: listSitesQueryKey() }),
  reading: storeReadings,
  'zone:delete': (queryClient, { siteId, zoneId }) => removeZone(queryClient, siteId, zoneId),
  'zone:update': (queryClient, { siteId, zones }) => storeZones(queryClient, siteId, zones),
};

export function applyLiveEvent<Name extends keyof ServerEvents>(
  queryClient: QueryClient,
  name: Name,
  event: ServerEvents[Name],
): void {
  // A newer server may send events that this version of the app has no handler for.
  EVENT_HANDLERS[name]?.(queryClient, event);
}
