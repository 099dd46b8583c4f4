import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type AdjustableRange, Icon, Text } from '@/components/ui';
import { SETPOINT_RANGE } from '@/features/climate/aircon-settings';

/** Names the energy policy's limit if `range` is narrower than `SETPOINT_RANGE`. */
export function SetpointLimitNote({ range }: { range: AdjustableRange }) {
  const { t } = useTranslation();
  const bound = (['min', 'max'] as const).find((key) => range[key] !== SETPOINT_RANGE[key]);
  if (!bound) {
    return null;
  }

  const temperature = t('climate.degrees', { value: range[bound] });
  return (
    <View className="flex-row items-center justify-center gap-1">
      <Icon name="leaf" size={14} color="success" />
      <Text variant="caption" color="muted" className="shrink">
        {t(`climate.policyLimits.${bound}`, { temperature })}
      </Text>
    </View>
  );
}
