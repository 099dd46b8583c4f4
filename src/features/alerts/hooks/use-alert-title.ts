import { useTranslation } from 'react-i18next';

import type { Alert } from '@/api/generated';
import { formatAlertTitle } from '@/features/alerts/alert-text';
import { useZones } from '@/features/zones/hooks/use-zones';

export function useAlertTitle(alert: Alert): string {
  const { t } = useTranslation();
  const zone = useZones(alert.siteId).data?.find(({ id }) => id === alert.zoneId);
  return formatAlertTitle(alert, zone?.name, t);
}
