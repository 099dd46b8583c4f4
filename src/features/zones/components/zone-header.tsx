import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { ScreenHeader } from '@/components/ui';
import { useZoneStatusText } from '@/features/zones/hooks/use-zone-status-text';
import { getOverrideCause } from '@/features/zones/zone-status';
import { useIsOnline } from '@/lib/connection';

type ZoneHeaderProps = { zone: Zone; onBack: () => void; action: ReactNode };

export function ZoneHeader({ zone, ...props }: ZoneHeaderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const statusText = useZoneStatusText(zone);
  // OverrideNotice shows an override's actor and end time.
  const subtitle =
    zone.status.code === 'override'
      ? t(`zones.status.overrideSummary.${getOverrideCause(zone.status)}`)
      : statusText;

  return <ScreenHeader title={zone.name} subtitle={isOnline ? subtitle : undefined} {...props} />;
}
