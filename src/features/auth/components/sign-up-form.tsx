import { revalidateLogic } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { signUp } from '@/api/generated';
import { DiscardGuard } from '@/components/discard-guard';
import { FormErrorBanner } from '@/components/form-error-banner';
import { Card, useAppForm } from '@/components/ui';
import type { AuthFormProps } from '@/features/auth/auth-form-props';
import {
  CREDENTIAL_FIELD_NAMES,
  CredentialFields,
} from '@/features/auth/components/credential-fields';
import { useAuthSubmit } from '@/features/auth/hooks/use-auth-submit';
import { createSignUpSchema } from '@/features/auth/schemas';

export function SignUpForm({ invitation, onAuthenticated }: AuthFormProps) {
  const { t } = useTranslation();
  const submitRequest = useAuthSubmit(onAuthenticated);
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const schema = createSignUpSchema(t);

  const form = useAppForm({
    defaultValues: { displayName: '', email: invitation?.email ?? '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value, formApi }) => {
      const body = { ...schema.parse(value), inviteCode: invitation?.inviteCode };
      return submitRequest(formApi, signUp({ body, throwOnError: true }));
    },
  });

  return (
    <Card className="gap-3">
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={t('auth.fields.displayName')}
            hint={t('auth.fields.displayNameHint')}
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => (invitation ? passwordInput : emailInput).current?.focus()}
          />
        )}
      </form.AppField>
      <CredentialFields
        form={form}
        fields={CREDENTIAL_FIELD_NAMES}
        isInvited={Boolean(invitation)}
        isNewPassword
        emailInput={emailInput}
        passwordInput={passwordInput}
      />
      <FormErrorBanner form={form} />
      <form.AppForm>
        <form.SubmitButton label={t('auth.signUp.submit')} />
      </form.AppForm>
      <DiscardGuard form={form} />
    </Card>
  );
}
