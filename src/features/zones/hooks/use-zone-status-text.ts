import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { describeZoneStatus } from '@/features/zones/zone-status';
import { useNow } from '@/lib/time';

/** Returns the status line and re-renders every second, so call it in leaf components. */
export function useZoneStatusText(status: Zone['status']): string {
  const { t } = useTranslation();
  return describeZoneStatus(status, useNow(), t);
}
