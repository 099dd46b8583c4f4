import { useState } from 'react';
import { View } from 'react-native';

import { FieldButton } from '@/components/ui';
import { useAdapters } from '@/platform';

type TimeFieldProps = {
  label: string;
  /** In HH:mm format. */
  value: string;
  onChange: (value: string) => void;
  isInvalid: boolean;
};

export function TimeField({ label, value, onChange, isInvalid }: TimeFieldProps) {
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className="flex-1">
      <FieldButton
        label={label}
        valueText={value}
        icon="clock-outline"
        onPress={() => setIsOpen(true)}
        isExpanded={isOpen}
        isInvalid={isInvalid}
      />
      <DateTimePicker
        mode="time"
        label={label}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
