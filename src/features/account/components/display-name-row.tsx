import { revalidateLogic } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setServerErrors } from '@/api/errors';
import { updateCurrentUser } from '@/api/generated';
import { FormSheet } from '@/components/form-sheet';
import { IconTile, ListRow, useAppForm } from '@/components/ui';
import { useStoreProfile } from '@/features/account/hooks/use-store-profile';
import { createNameSchema } from '@/features/sites/name-schema';
import { useIsOnline } from '@/lib/connection';

export function DisplayNameRow({ displayName }: { displayName: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const storeProfile = useStoreProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const schema = z.object({ displayName: createNameSchema(t) });

  const form = useAppForm({
    defaultValues: { displayName },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        const response = await updateCurrentUser({ body: schema.parse(value), throwOnError: true });
        storeProfile(response.data);
        setIsSheetOpen(false);
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="account-edit-outline" tone="success" />}
        title={t('account.name.action')}
        subtitle={t('account.name.hint')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <FormSheet
        form={form}
        title={t('account.name.action')}
        submitLabel={t('common.save')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <form.AppField name="displayName">
          {(field) => (
            <field.TextField
              label={t('auth.fields.displayName')}
              autoCapitalize="words"
              autoComplete="name"
              returnKeyType="done"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
      </FormSheet>
    </>
  );
}
