import { revalidateLogic } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { setServerErrors } from '@/api/errors';
import { signIn } from '@/api/generated';
import { FormErrorBanner } from '@/components/form-error-banner';
import { Card, useAppForm } from '@/components/ui';
import type { AuthFormProps } from '@/features/auth/auth-form-props';
import { useStartSession } from '@/features/auth/hooks/use-start-session';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/features/auth/input-props';
import { createSignInSchema } from '@/features/auth/schemas';

export function SignInForm({ invitation, onAuthenticated }: AuthFormProps) {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const passwordInput = useRef<TextInput>(null);
  const schema = createSignInSchema(t);

  const form = useAppForm({
    defaultValues: { email: invitation?.email ?? '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        const body = { ...schema.parse(value), inviteCode: invitation?.inviteCode };
        const response = await signIn({ body, throwOnError: true });
        onAuthenticated?.();
        await startSession(response.data);
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  return (
    <Card className="gap-3">
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...EMAIL_INPUT_PROPS}
            label={t('auth.fields.email')}
            hint={invitation && t('auth.fields.invitedEmailHint')}
            readOnly={Boolean(invitation)}
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            {...PASSWORD_INPUT_PROPS}
            ref={passwordInput}
            label={t('auth.fields.password')}
            autoComplete="current-password"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <FormErrorBanner form={form} />
      <form.AppForm>
        <form.SubmitButton label={t('auth.signIn.submit')} />
      </form.AppForm>
    </Card>
  );
}
