import { revalidateLogic } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setServerErrors } from '@/api/errors';
import { FormSheet } from '@/components/form-sheet';
import { IconTile, ListRow, showToast, useAppForm } from '@/components/ui';
import type { DeviceSetting } from '@/features/device-detail/device-settings';
import { useUpdateDevice } from '@/features/device-detail/hooks/use-device';
import { useIsOnline } from '@/lib/connection';

export function SettingRow({ deviceId, setting }: { deviceId: string; setting: DeviceSetting }) {
  const { icon, tone, title, summary, fields, defaultValues, schema } = setting;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const updateDevice = useUpdateDevice();
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        await updateDevice.mutateAsync({ path: { deviceId }, body: schema.parse(value) });
        showToast({ title: t('deviceDetail.saved') });
        setIsOpen(false);
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={summary}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <FormSheet
        form={form}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        submitLabel={t('common.save')}
      >
        {fields.map(({ name, label, hint, options, inputProps, listeners }) => (
          <form.AppField key={name} name={name} listeners={listeners}>
            {(field) =>
              options ? (
                <field.SelectField label={label} hint={hint} options={options} />
              ) : (
                <field.TextField
                  label={label}
                  hint={hint}
                  autoComplete="off"
                  returnKeyType="done"
                  {...inputProps}
                />
              )
            }
          </form.AppField>
        ))}
      </FormSheet>
    </>
  );
}
