import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stepper, Text } from '@/components/ui';
import { formatLimit, type PolicyLimit } from '@/features/energy-policy/policy-form';

type LimitFieldProps = { limit: PolicyLimit; value: number; onChange: (value: number) => void };

export function LimitField({ limit, value, onChange }: LimitFieldProps) {
  const { t } = useTranslation();
  const label = t(`energyPolicy.limits.${limit.name}.label`);

  return (
    <View className="gap-2 py-4">
      <View>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="muted">
          {t(`energyPolicy.limits.${limit.name}.hint`)}
        </Text>
      </View>
      <Stepper label={label} value={value} range={limit.range} onChange={onChange}>
        <Text aria-live="polite" variant="title" isTabular className="shrink text-center">
          {formatLimit(limit, value, t)}
        </Text>
      </Stepper>
    </View>
  );
}
