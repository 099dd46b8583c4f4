import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { describeZoneStatus } from '@/features/zones/zone-status';
import { useNowSelector } from '@/lib/time';

/** Returns the status line, with its countdown kept current. */
export function useZoneStatusText(status: Zone['status']): string {
  const { t } = useTranslation();
  return useNowSelector((now) => describeZoneStatus(status, now, t));
}
