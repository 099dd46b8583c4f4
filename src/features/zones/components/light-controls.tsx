import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { PowerButton } from '@/components/ui';
import type { LightControl } from '@/features/commands/hooks/use-light-commands';
import { DimmerSlider } from '@/features/zones/components/dimmer-slider';

type LightSwitchProps = { control: LightControl; label: string; size?: 'regular' | 'large' };

export function LightSwitch({ control, ...props }: LightSwitchProps) {
  return (
    <PowerButton
      isOn={control.isOn}
      onPress={control.togglePower}
      isLoading={control.isSwitching}
      isDisabled={control.isDisabled}
      {...props}
    />
  );
}

type LightControlsProps = {
  control: LightControl;
  switchLabel: string;
  displayedLevel: SharedValue<number>;
};

export function LightControls({ control, switchLabel, displayedLevel }: LightControlsProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-3">
      <DimmerSlider
        label={t('zones.lights.brightness')}
        level={control.level}
        displayedLevel={displayedLevel}
        onChange={control.setLevel}
        isLoading={control.isDimming}
        isDisabled={control.isDisabled}
      />
      <LightSwitch size="large" label={switchLabel} control={control} />
    </View>
  );
}
