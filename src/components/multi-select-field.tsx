import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup, Text, TextButton } from '@/components/ui';

/** A `ChipGroup` under its visible label, with a button that selects all options or none. */
export function MultiSelectField(props: ComponentProps<typeof ChipGroup>) {
  const { label, options, values, onChange } = props;
  const { t } = useTranslation();
  const allValues = options.map((option) => option.value);
  const action = allValues.every((value) => values.includes(value))
    ? { label: t('common.selectNone'), onPress: () => onChange([]) }
    : { label: t('common.selectAll'), onPress: () => onChange(allValues) };

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Text variant="label">{label}</Text>
        {options.length > 1 && <TextButton variant="label" color="success" {...action} />}
      </View>
      <ChipGroup {...props} />
    </View>
  );
}
