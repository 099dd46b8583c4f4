import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Banner } from '@/components/ui';
import { useCommand } from '@/features/commands/hooks/use-command';
import { useZoneStatusText } from '@/features/zones/hooks/use-zone-status-text';

export function OverrideNotice({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { sendCommand, isPending, isDisabled } = useCommand();
  const statusText = useZoneStatusText(zone.status);

  return (
    <Banner
      icon="gesture-tap"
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
