import { revalidateLogic } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { setServerErrors } from '@/api/errors';
import { changePassword } from '@/api/generated';
import { FormSheet } from '@/components/form-sheet';
import { IconTile, ListRow, Text, useAppForm } from '@/components/ui';
import { NewPasswordField } from '@/features/auth/components/new-password-field';
import { PasswordField } from '@/features/auth/components/password-field';
import { showPasswordChangedToast } from '@/features/auth/password-changed-toast';
import { createPasswordChangeSchema } from '@/features/auth/schemas';
import { useIsOnline } from '@/lib/connection';

export function ChangePasswordRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const newPasswordInput = useRef<TextInput>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const form = useAppForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createPasswordChangeSchema(t) },
    onSubmit: async ({ value, formApi }) => {
      try {
        await changePassword({ body: value, throwOnError: true });
        setIsSheetOpen(false);
        showPasswordChangedToast(t);
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="lock-outline" tone="info" />}
        title={t('account.password.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <FormSheet
        form={form}
        title={t('account.password.action')}
        submitLabel={t('common.save')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="muted">{t('account.password.message')}</Text>
        <form.AppField name="currentPassword">
          {() => (
            <PasswordField
              label={t('auth.fields.currentPassword')}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => newPasswordInput.current?.focus()}
            />
          )}
        </form.AppField>
        <NewPasswordField
          form={form}
          fields={{ password: 'newPassword' }}
          input={newPasswordInput}
        />
      </FormSheet>
    </>
  );
}
