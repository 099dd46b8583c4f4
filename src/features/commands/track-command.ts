import { CancelledError, type QueryClient } from '@tanstack/react-query';

import { invalidateDoors, isCommandSettled } from '@/api/cache';
import type { Command } from '@/api/generated';
import {
  getCommandOptions,
  listDevicesQueryKey,
  listZonesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

const POLL_INTERVAL_MS = 2000;
const POLL_RETRY_COUNT = 1;
/** How long after `expiresAt` the server may take to mark a command as expired. */
const EXPIRY_GRACE_PERIOD_MS = 5000;

/**
 * Resolves with the command once the cache holds it settled, or with null after `timeoutMs`.
 * Rejects with `CancelledError` when `signal` aborts.
 */
function waitForSettledCommand(
  queryClient: QueryClient,
  commandId: string,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Command | null> {
  const { queryKey } = getCommandOptions({ path: { commandId } });

  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => stopWaiting(null), timeoutMs);
    const unsubscribe = queryClient.getQueryCache().subscribe(checkCache);

    function stopWaiting(command: Command | null) {
      clearTimeout(timeout);
      unsubscribe();
      signal.removeEventListener('abort', cancelWaiting);
      if (signal.aborted) {
        reject(new CancelledError());
      } else {
        resolve(command);
      }
    }

    function cancelWaiting() {
      stopWaiting(null);
    }

    function checkCache() {
      const command = queryClient.getQueryData(queryKey);
      if (command && isCommandSettled(command)) {
        stopWaiting(command);
      }
    }

    signal.addEventListener('abort', cancelWaiting);
    if (signal.aborted) {
      cancelWaiting();
    } else {
      checkCache();
    }
  });
}

function fetchCommand(queryClient: QueryClient, commandId: string): Promise<Command> {
  return queryClient.fetchQuery({
    ...getCommandOptions({ path: { commandId } }),
    staleTime: 0,
    retry: POLL_RETRY_COUNT,
  });
}

async function refetchDeviceStates(queryClient: QueryClient, siteId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: listZonesQueryKey({ path: { siteId } }) }),
    queryClient.invalidateQueries({ queryKey: listDevicesQueryKey({ path: { siteId } }) }),
    invalidateDoors(queryClient, siteId),
  ]);
}

/**
 * Resolves with the last known state of `createdCommand`, from its socket event or by polling.
 * That state is unsettled only if the server fails to expire the command. Rejects if polling fails.
 */
async function pollCommand(
  queryClient: QueryClient,
  createdCommand: Command,
  signal: AbortSignal,
): Promise<Command> {
  const { id, siteId, createdAt, expiresAt } = createdCommand;
  // The lifetime is used instead of `expiresAt` because the phone's clock may be skewed.
  const lifetimeMs = Date.parse(expiresAt) - Date.parse(createdAt);
  const deadline = Date.now() + lifetimeMs + EXPIRY_GRACE_PERIOD_MS;

  let command = createdCommand;
  while (!isCommandSettled(command) && Date.now() < deadline) {
    const settledCommand = await waitForSettledCommand(queryClient, id, POLL_INTERVAL_MS, signal);
    if (settledCommand) {
      return settledCommand;
    }
    command = await fetchCommand(queryClient, id);
  }

  // No `command:update` event arrived, so the zone, device and door events may be missing too.
  await refetchDeviceStates(queryClient, siteId);
  return command;
}

/**
 * Calls `submitCommand` from a mutation and follows the command until it settles. Rejects with
 * `CancelledError` when `queryClient` is cleared, so that polling does not outlive the session.
 */
export async function trackCommand(
  queryClient: QueryClient,
  submitCommand: () => Promise<Command>,
): Promise<Command> {
  const controller = new AbortController();
  const unsubscribe = queryClient.getMutationCache().subscribe((event) => {
    // Only `clear` removes a pending mutation.
    if (event.type === 'removed' && event.mutation.state.status === 'pending') {
      controller.abort();
    }
  });

  try {
    return await pollCommand(queryClient, await submitCommand(), controller.signal);
  } finally {
    unsubscribe();
  }
}
