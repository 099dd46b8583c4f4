import { useTranslation } from 'react-i18next';

import type { Door } from '@/api/generated';
import { MultiSelectField } from '@/components/multi-select-field';
import { getErrorText } from '@/components/ui';
import type { GrantForm } from '@/features/grants/hooks/use-grant-form';

export function GrantDoorsField({ form, doors }: { form: GrantForm; doors: readonly Door[] }) {
  const { t } = useTranslation();
  const options = doors.map((door) => ({ value: door.id, label: door.name }));

  return (
    <form.Field name="deviceIds">
      {({ state, handleChange }) => (
        <MultiSelectField
          label={t('grants.form.doors')}
          options={options}
          values={state.value}
          onChange={handleChange}
          error={getErrorText(state.meta)}
        />
      )}
    </form.Field>
  );
}
