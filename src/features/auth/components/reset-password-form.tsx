import { revalidateLogic } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { resetPassword } from '@/api/generated';
import { DiscardGuard } from '@/components/discard-guard';
import { FormErrorBanner } from '@/components/form-error-banner';
import { Card, useAppForm } from '@/components/ui';
import { NewPasswordField } from '@/features/auth/components/new-password-field';
import { useAuthSubmit } from '@/features/auth/hooks/use-auth-submit';
import { showPasswordChangedToast } from '@/features/auth/password-changed-toast';
import { createResetSchema } from '@/features/auth/schemas';

export function ResetPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const submitRequest = useAuthSubmit(() => showPasswordChangedToast(t));
  const passwordInput = useRef<TextInput>(null);
  const schema = createResetSchema(t);

  const form = useAppForm({
    defaultValues: { code: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value, formApi }) => {
      const body = { ...schema.parse(value), email };
      return submitRequest(formApi, resetPassword({ body, throwOnError: true }));
    },
  });

  return (
    <Card className="gap-3">
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            label={t('auth.fields.resetCode')}
            placeholder={t('invitations.code.placeholder')}
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.AppField>
      <NewPasswordField form={form} fields={{ password: 'password' }} input={passwordInput} />
      <FormErrorBanner form={form} />
      <form.AppForm>
        <form.SubmitButton label={t('auth.reset.submit')} />
      </form.AppForm>
      <DiscardGuard form={form} />
    </Card>
  );
}
