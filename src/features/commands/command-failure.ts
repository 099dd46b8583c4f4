import type { TFunction } from 'i18next';

import type { Command } from '@/api/generated';
import { formatDeviceNames } from '@/features/commands/device-names';

const MAX_NAMED_DEVICE_COUNT = 3;

/** Returns why `command` is not done, how many devices executed it, and which did not. */
export function describeCommandFailure(
  { action, value, error, results }: Command,
  t: TFunction,
): { title: string; message?: string } {
  const failedResults = results.filter((result) => result.status !== 'done');
  const reason = t(`commands.failures.${error ?? failedResults[0]?.error ?? 'expired'}`);
  if (failedResults.length === 0) {
    return { title: reason };
  }
  const deviceNames = failedResults.map((result) => result.deviceName);
  const names = formatDeviceNames(deviceNames, MAX_NAMED_DEVICE_COUNT, t);
  const doneCount = results.length - failedResults.length;
  const sentences = [
    doneCount > 0 && t(`commands.doneCounts.${action}`, { doneCount, total: results.length }),
    t(`commands.outcomes.${action}`, { count: deviceNames.length, names, reason }),
  ];

  return {
    // The server applies a mode regardless of the devices' results.
    title: value.mode ? t('commands.modeSet', { mode: t(`zones.modes.${value.mode}`) }) : reason,
    message: sentences.filter(Boolean).join(' '),
  };
}
