import type { TFunction } from 'i18next';

import { hasErrorCode } from '@/api/errors';
import type { Command, DenialReason } from '@/api/generated';

const DENIAL_REASONS: DenialReason[] = [
  'no_grant',
  'outside_window',
  'closed_day',
  'grant_not_started',
  'grant_expired',
  'access_revoked',
];

/** Describes an unlock that ended with a `command` that is not done, or with a request `error`. */
export function describeUnlockFailure(
  command: Command | undefined,
  error: unknown,
  t: TFunction,
): string {
  if (command) {
    return t(command.status === 'failed' ? 'access.failures.failed' : 'access.failures.expired');
  }
  const reason = DENIAL_REASONS.find((code) => hasErrorCode(error, code));
  return reason ? t(`access.reasons.${reason}`) : t('access.failures.unconfirmed');
}
