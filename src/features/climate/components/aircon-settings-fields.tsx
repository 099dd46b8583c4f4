import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stepper, Text } from '@/components/ui';
import { type AirconSettings, SETPOINT_RANGE } from '@/features/climate/aircon-settings';
import { AirconModeFields } from '@/features/climate/components/aircon-mode-fields';

type AirconSettingsFieldsProps = {
  value: AirconSettings;
  onChange: (value: AirconSettings) => void;
};

/** Edits a setpoint, a mode and a fan speed in a form. It sends no command. */
export function AirconSettingsFields({ value, onChange }: AirconSettingsFieldsProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-3">
      <Stepper
        label={t('climate.setpoint')}
        value={value.setpointC}
        range={SETPOINT_RANGE}
        onChange={(setpointC) => onChange({ ...value, setpointC })}
      >
        <Text aria-live="polite" variant="largeTitle" isTabular>
          {t('climate.degrees', { value: value.setpointC })}
        </Text>
      </Stepper>
      <AirconModeFields
        settings={value}
        onChange={(changes) => onChange({ ...value, ...changes })}
      />
    </View>
  );
}
