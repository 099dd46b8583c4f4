import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Zone } from '@/api/generated';
import { Card, Text } from '@/components/ui';
import { useLightCommands } from '@/features/commands/hooks/use-light-commands';
import { LightControls } from '@/features/zones/components/light-controls';
import { LightExceptions } from '@/features/zones/components/light-exceptions';
import { OverrideNotice } from '@/features/zones/components/override-notice';
import { useIsEveryLightOffline } from '@/features/zones/hooks/use-is-every-light-offline';
import { isZoneLit } from '@/features/zones/zone-filters';

type LightsCardProps = { zone: Zone; displayedLevel: SharedValue<number> };

export function LightsCard({ zone, displayedLevel }: LightsCardProps) {
  const { t } = useTranslation();
  const control = useLightCommands(
    { zoneId: zone.id },
    { isOn: isZoneLit(zone), level: zone.lights.level },
  );
  const isEveryLightOffline = useIsEveryLightOffline(zone);
  const statusText = isEveryLightOffline
    ? t('zones.lights.offline')
    : t('zones.lights.onCount', zone.lights);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading">
          {t('zones.lights.title')}
        </Text>
        <Text variant="caption" color="muted" isTabular>
          {control.isPending ? t('commands.sending') : statusText}
        </Text>
      </View>
      {!isEveryLightOffline && (
        <LightControls
          control={control}
          switchLabel={t('zones.lights.masterSwitch')}
          displayedLevel={displayedLevel}
        />
      )}
      <LightExceptions zone={zone} />
      {zone.status.code === 'override' && <OverrideNotice zone={zone} />}
    </Card>
  );
}
