import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { describeZoneStatus } from '@/features/zones/zone-status';
import { useNowSelector } from '@/lib/time';

/** Returns the status line, with its countdown kept current. */
export function useZoneStatusText(zone: Zone): string {
  const { t } = useTranslation();
  const { today } = useSiteClock(zone.siteId);
  return useNowSelector((now) => describeZoneStatus(zone, { now, today }, t));
}
