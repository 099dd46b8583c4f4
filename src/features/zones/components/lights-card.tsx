import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Zone } from '@/api/generated';
import { Card, PowerButton, Text } from '@/components/ui';
import { useCommand } from '@/features/commands/hooks/use-command';
import { DimmerSlider } from '@/features/zones/components/dimmer-slider';
import { OverrideNotice } from '@/features/zones/components/override-notice';
import { isZoneLit } from '@/features/zones/zone-filters';

type LightsCardProps = { zone: Zone; displayedLevel: SharedValue<number> };

export function LightsCard({ zone, displayedLevel }: LightsCardProps) {
  const { t } = useTranslation();
  const { sendCommand, pendingCommand, isPending, isDisabled } = useCommand();
  const isDimming = pendingCommand?.action === 'dim';
  const isSwitching = isPending && !isDimming;
  const isOn = isSwitching ? pendingCommand?.action === 'on' : isZoneLit(zone);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading">
          {t('zones.lights.title')}
        </Text>
        <Text variant="caption" color="muted" isTabular>
          {isPending ? t('commands.sending') : t('zones.lights.onCount', zone.lights)}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <DimmerSlider
          label={t('zones.lights.brightness')}
          level={pendingCommand?.value?.level ?? zone.lights.level}
          displayedLevel={displayedLevel}
          onChange={(level) => sendCommand({ zoneId: zone.id, action: 'dim', value: { level } })}
          isLoading={isDimming}
          isDisabled={isDisabled}
        />
        <PowerButton
          size="large"
          label={t('zones.lights.masterSwitch')}
          isOn={isOn}
          onPress={() => sendCommand({ zoneId: zone.id, action: isOn ? 'off' : 'on' })}
          isLoading={isSwitching}
          isDisabled={isDisabled}
        />
      </View>
      {zone.status.code === 'override' && <OverrideNotice zone={zone} />}
    </Card>
  );
}
