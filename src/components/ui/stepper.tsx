import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import { IconButton } from './icon-button';
import { offsetValue, type ValueRange } from './value-range';

type StepperProps = {
  label: string;
  value: number;
  range: ValueRange;
  onChange: (value: number) => void;
  isDisabled?: boolean;
  /** Shows the value, between the two buttons. */
  children: ReactNode;
};

export function Stepper({ label, value, range, onChange, isDisabled, children }: StepperProps) {
  const { t } = useTranslation();

  function stepValue(delta: number) {
    playSelectionHaptic();
    onChange(offsetValue(value, delta, range));
  }

  return (
    <View className="flex-row items-center justify-between gap-1">
      <IconButton
        icon="minus"
        variant="secondary"
        label={t('common.decrease', { label })}
        onPress={() => stepValue(-range.step)}
        isDisabled={isDisabled || value <= range.min}
      />
      {children}
      <IconButton
        icon="plus"
        variant="secondary"
        label={t('common.increase', { label })}
        onPress={() => stepValue(range.step)}
        isDisabled={isDisabled || value >= range.max}
      />
    </View>
  );
}
