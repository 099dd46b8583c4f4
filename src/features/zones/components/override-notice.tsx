import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Banner } from '@/components/ui';
import { useCommand } from '@/features/commands/hooks/use-command';
import { useZoneStatusText } from '@/features/zones/hooks/use-zone-status-text';
import { getOverrideCause } from '@/features/zones/zone-status';

const CAUSE_ICONS = {
  user: 'gesture-tap',
  scene: 'palette-outline',
  wall_switch: 'light-switch',
} as const;

export function OverrideNotice({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { sendCommand, isPending, isDisabled } = useCommand();
  const statusText = useZoneStatusText(zone);

  return (
    <Banner
      icon={CAUSE_ICONS[getOverrideCause(zone.status)]}
      message={statusText}
      action={{
        label: t('zones.lights.resume', { mode: t(`zones.modes.${zone.mode}`) }),
        onPress: () => sendCommand({ zoneId: zone.id, action: 'mode', value: { mode: zone.mode } }),
        isLoading: isPending,
        isDisabled,
      }}
    />
  );
}
