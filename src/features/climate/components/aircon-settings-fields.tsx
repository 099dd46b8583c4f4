import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stepper, Text } from '@/components/ui';
import type { AirconSettings } from '@/features/climate/aircon-settings';
import { AirconModeFields } from '@/features/climate/components/aircon-mode-fields';
import { SetpointLimitNote } from '@/features/climate/components/setpoint-limit-note';
import {
  clampSetpoint,
  getSetpointRange,
  type SetpointLimits,
} from '@/features/climate/setpoint-limits';

type AirconSettingsFieldsProps = {
  value: AirconSettings;
  limits: SetpointLimits;
  onChange: (value: AirconSettings) => void;
};

/** Edits a setpoint, a mode and a fan speed in a form. It sends no command. */
export function AirconSettingsFields({ value, limits, onChange }: AirconSettingsFieldsProps) {
  const { t } = useTranslation();
  const range = getSetpointRange(value.airconMode, limits);

  function applyChanges(changes: Partial<AirconSettings>) {
    const settings = { ...value, ...changes };
    onChange({ ...settings, setpointC: clampSetpoint(settings, limits) });
  }

  return (
    <View className="gap-3">
      <Stepper
        label={t('climate.setpoint')}
        value={value.setpointC}
        range={range}
        onChange={(setpointC) => applyChanges({ setpointC })}
      >
        <Text aria-live="polite" variant="largeTitle" isTabular>
          {t('climate.degrees', { value: value.setpointC })}
        </Text>
      </Stepper>
      <SetpointLimitNote range={range} />
      <AirconModeFields settings={value} onChange={applyChanges} />
    </View>
  );
}
