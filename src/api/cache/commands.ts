import type { QueryClient } from '@tanstack/react-query';

import { updateQuery } from '@/api/cache/update-query';
import type { Command } from '@/api/generated';
import { getCommandOptions } from '@/api/generated/@tanstack/react-query.gen';

export function isCommandSettled(command: Pick<Command, 'status'>): boolean {
  return command.status !== 'queued' && command.status !== 'sent';
}

/** A settled command is final: its event can arrive before the response that created it. */
export function storeCommand(queryClient: QueryClient, command: Command): void {
  updateQuery(queryClient, getCommandOptions({ path: { commandId: command.id } }), (cached) =>
    cached && isCommandSettled(cached) ? cached : command,
  );
}
