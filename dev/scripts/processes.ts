import { concurrently, type ConcurrentlyOptions } from 'concurrently';

import { type Command, ROOT_DIRECTORY } from './commands';

const SHARED_OPTIONS: Partial<ConcurrentlyOptions> = {
  cwd: ROOT_DIRECTORY,
  killTimeout: 10_000,
};

/** Runs `commands` in parallel to completion. Returns false if one fails or is interrupted. */
export function runTasks(commands: Command[]): Promise<boolean> {
  const { result } = concurrently(commands, {
    ...SHARED_OPTIONS,
    killOthersOn: 'failure',
    raw: true,
  });
  return result.then(
    // After SIGINT, concurrently reports exit code 0 for the commands that it killed.
    (closeEvents) => closeEvents.every((event) => !event.killed),
    () => false,
  );
}

/** Runs `commands` until one exits, then stops the rest. Returns whether that one succeeded. */
export function runServices(
  commands: Command[],
  options?: Partial<ConcurrentlyOptions>,
): Promise<boolean> {
  const { result } = concurrently(commands, {
    ...SHARED_OPTIONS,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    prefixColors: ['auto'],
    padPrefix: true,
    ...options,
  });
  return result.then(
    () => true,
    () => false,
  );
}
