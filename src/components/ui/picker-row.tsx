import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import { Icon } from './icon';
import { ListRow } from './list-row';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

type PickerRowProps = {
  role: keyof typeof ICONS;
  title: string;
  subtitle?: string;
  leading: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function PickerRow({ role, isChecked, onPress, ...rowProps }: PickerRowProps) {
  const icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];

  function selectRow() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={rowProps.isDisabled}
      onPress={selectRow}
      className="active:opacity-70"
    >
      <ListRow
        trailing={<Icon name={icon} size={24} color={isChecked ? 'success' : 'muted'} />}
        {...rowProps}
      />
    </Pressable>
  );
}
