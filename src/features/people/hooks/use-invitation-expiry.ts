import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/generated';
import { formatRemainingTime, useNowSelector } from '@/lib/time';

export function useInvitationExpiry({ expiresAt }: Membership) {
  const { t } = useTranslation();
  const duration = useNowSelector((now) =>
    expiresAt && Date.parse(expiresAt) > now ? formatRemainingTime(expiresAt, now, t) : '',
  );
  const isExpired = duration === '';
  const expiryText = isExpired
    ? t('people.invitation.expired')
    : t('people.invitation.expiresIn', { duration });

  return { isExpired, expiryText };
}
