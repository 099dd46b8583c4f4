import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Banner } from '@/components/ui';
import { useCommand } from '@/features/commands/hooks/use-command';
import { formatSiteTime } from '@/lib/time';

/** Explains why Anti-theft cannot raise an alert: the zone is disarmed or has no motion sensor. */
export function AntitheftNotice({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { sendCommand, isPending, isDisabled } = useCommand();

  if (zone.disarmedAt) {
    return (
      <Banner
        tone="info"
        icon="shield-lock-open-outline"
        message={t('zones.antitheft.disarmed', { time: formatSiteTime(zone.disarmedAt) })}
        action={{
          label: t('zones.antitheft.arm'),
          onPress: () =>
            sendCommand({ zoneId: zone.id, action: 'mode', value: { mode: 'antitheft' } }),
          isLoading: isPending,
          isDisabled,
        }}
      />
    );
  }
  return zone.mode === 'antitheft' && zone.occupancy === 'no_sensor' ? (
    <Banner message={t('zones.antitheft.noSensor')} />
  ) : null;
}
