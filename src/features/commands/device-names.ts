import type { TFunction } from 'i18next';

/** Joins up to `maxCount` of `names` into a phrase, followed by the count of the remainder. */
export function formatDeviceNames(names: string[], maxCount: number, t: TFunction): string {
  if (names.length > maxCount) {
    return t('commands.deviceNames.truncated', {
      names: names.slice(0, maxCount).join(', '),
      count: names.length - maxCount,
    });
  }
  if (names.length > 1) {
    return t('commands.deviceNames.all', {
      names: names.slice(0, -1).join(', '),
      lastName: names.at(-1),
    });
  }
  return names.join();
}
