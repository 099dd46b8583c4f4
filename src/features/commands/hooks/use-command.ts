import { type Command, createCommand, type CreateCommandData } from '@/api/generated';
import {
  type CommandControl,
  usePendingRequests,
  useTrackedCommand,
} from '@/features/commands/hooks/use-tracked-command';

export type CommandRequest = Omit<CreateCommandData['body'], 'id'>;

async function postCommand(request: CommandRequest, id: string): Promise<Command> {
  const { data } = await createCommand({ body: { ...request, id }, throwOnError: true });
  return data;
}

/** Sends commands to a device or a zone. Each control that is in flight separately calls it once. */
export function useCommand(): CommandControl<CommandRequest> {
  return useTrackedCommand(postCommand);
}

export function usePendingCommands(): CommandRequest[] {
  return usePendingRequests(postCommand);
}
