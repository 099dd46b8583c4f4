import type { TFunction } from 'i18next';

import type { Command } from '@/api/generated';
import { formatDeviceNames } from '@/features/commands/device-names';

const MAX_NAMED_DEVICE_COUNT = 3;

/** Returns why `command` is not done, and the devices that did not execute it. */
export function describeCommandFailure(
  command: Command,
  t: TFunction,
): { title: string; message?: string } {
  const failedResults = command.results.filter((result) => result.status !== 'done');
  const title = t(`commands.failures.${command.error ?? failedResults[0]?.error ?? 'expired'}`);
  if (failedResults.length === 0) {
    return { title };
  }
  const deviceNames = failedResults.map((result) => result.deviceName);
  const message = t(`commands.outcomes.${command.action}`, {
    count: deviceNames.length,
    names: formatDeviceNames(deviceNames, MAX_NAMED_DEVICE_COUNT, t),
  });
  return { title, message };
}
