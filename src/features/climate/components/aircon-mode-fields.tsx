import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChips, Icon, SegmentedControl } from '@/components/ui';
import { AIRCON_MODES, type AirconSettings, FAN_MODES } from '@/features/climate/aircon-settings';

type AirconModeFieldsProps = {
  settings: AirconSettings;
  onChange: (changes: Partial<AirconSettings>) => void;
  isDisabled?: boolean;
};

export function AirconModeFields({ settings, onChange, isDisabled }: AirconModeFieldsProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-1">
      <SegmentedControl
        label={t('climate.mode')}
        options={AIRCON_MODES.map((value) => ({ value, label: t(`climate.modes.${value}`) }))}
        value={settings.airconMode}
        onChange={(airconMode) => onChange({ airconMode })}
        isDisabled={isDisabled}
      />
      <View className="flex-row items-center gap-2.5">
        <Icon name="fan" size={22} color="muted" />
        <ChoiceChips
          label={t('climate.fanMode')}
          options={FAN_MODES.map((value) => ({ value, label: t(`climate.fanModes.${value}`) }))}
          value={settings.fanMode}
          onChange={(fanMode) => onChange({ fanMode })}
          isDisabled={isDisabled}
          className="flex-1"
        />
      </View>
    </View>
  );
}
