import type { QueryClient } from '@tanstack/react-query';

import {
  invalidateAccessQueries,
  invalidateDoors,
  invalidateScenes,
  invalidateSchedules,
  invalidateSite,
  removeGateway,
  removeZone,
  storeAccessEvent,
  storeAlert,
  storeCommand,
  storeDevices,
  storeDoor,
  storeGateway,
  storeReadings,
  storeSceneRun,
  storeUnlockOutcome,
  storeZones,
} from '@/api/cache';
import { emitPush } from '@/api/push-events';
import type { ServerEvents } from '@/api/socket';

type EventHandlers = {
  [Name in keyof ServerEvents]: (queryClient: QueryClient, event: ServerEvents[Name]) => void;
};

const EVENT_HANDLERS: EventHandlers = {
  'access:event': storeAccessEvent,
  'access:update': (queryClient, { siteId }) => invalidateAccessQueries(queryClient, siteId),
  alert: storeAlert,
  'command:update': (queryClient, command) => {
    storeCommand(queryClient, command);
    storeSceneRun(queryClient, command);
    storeUnlockOutcome(queryClient, command);
  },
  'device:state': (queryClient, { siteId, devices }) => storeDevices(queryClient, siteId, devices),
  'door:state': storeDoor,
  'gateway:delete': (queryClient, { siteId, gatewayId }) =>
    removeGateway(queryClient, siteId, gatewayId),
  'gateway:status': storeGateway,
  'membership:update': (queryClient, { siteId }) => invalidateSite(queryClient, siteId),
  push: (_queryClient, push) => emitPush(push),
  reading: storeReadings,
  'scene:update': (queryClient, { siteId }) => invalidateScenes(queryClient, siteId),
  'schedule:update': (queryClient, { siteId }) => invalidateSchedules(queryClient, siteId),
  'zone:delete': (queryClient, { siteId, zoneId }) => {
    removeZone(queryClient, siteId, zoneId);
    void invalidateDoors(queryClient, siteId);
  },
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
