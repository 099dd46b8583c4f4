import { waitFor } from '@testing-library/react-native';

import type { Command } from '@/api/generated';
import type { FakeApi, FakeSocket } from '@dev/fake-api';

/** Returns the first command that the app sent, once the in-memory API has stored it. */
export function waitForCommand(api: FakeApi): Promise<Command> {
  return waitFor(() => {
    const [command] = api.data.commands;
    if (!command) {
      throw new Error('api.data.commands is empty.');
    }
    return command;
  });
}

export async function emitCommandUpdate(
  { api, socket }: { api: FakeApi; socket: FakeSocket },
  changes: Partial<Command>,
): Promise<void> {
  await socket.emit('command:update', { ...(await waitForCommand(api)), ...changes });
}

export function buildCommandResult(deviceName: string, status: Command['status']) {
  return { deviceId: deviceName, deviceName, status, error: null };
}
