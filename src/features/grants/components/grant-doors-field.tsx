import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Door } from '@/api/generated';
import { ChipGroup, getErrorText, Text, TextButton } from '@/components/ui';
import type { GrantForm } from '@/features/grants/hooks/use-grant-form';

export function GrantDoorsField({ form, doors }: { form: GrantForm; doors: readonly Door[] }) {
  const { t } = useTranslation();
  const doorIds = doors.map((door) => door.id);
  const options = doors.map((door) => ({ value: door.id, label: door.name }));

  return (
    <form.Field name="deviceIds">
      {({ state, handleChange }) => {
        const action = doorIds.every((doorId) => state.value.includes(doorId))
          ? { label: t('grants.form.selectNone'), onPress: () => handleChange([]) }
          : { label: t('grants.form.selectAll'), onPress: () => handleChange(doorIds) };

        return (
          <View>
            <View className="flex-row items-center justify-between">
              <Text variant="label">{t('grants.form.doors')}</Text>
              {doors.length > 1 && <TextButton variant="label" color="success" {...action} />}
            </View>
            <ChipGroup
              label={t('grants.form.doors')}
              options={options}
              values={state.value}
              onChange={handleChange}
              error={getErrorText(state.meta)}
            />
          </View>
        );
      }}
    </form.Field>
  );
}
