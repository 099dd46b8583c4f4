import { useNavigation } from '@react-navigation/native';
import { revalidateLogic } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { signIn } from '@/api/generated';
import { FormErrorBanner } from '@/components/form-error-banner';
import { Button, Card, useAppForm } from '@/components/ui';
import type { AuthFormProps } from '@/features/auth/auth-form-props';
import {
  CREDENTIAL_FIELD_NAMES,
  CredentialFields,
} from '@/features/auth/components/credential-fields';
import { useAuthSubmit } from '@/features/auth/hooks/use-auth-submit';
import { createSignInSchema } from '@/features/auth/schemas';

export function SignInForm({ invitation, onAuthenticated }: AuthFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submitRequest = useAuthSubmit(onAuthenticated);
  const passwordInput = useRef<TextInput>(null);
  const schema = createSignInSchema(t);

  const form = useAppForm({
    defaultValues: { email: invitation?.email ?? '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value, formApi }) => {
      const body = { ...schema.parse(value), inviteCode: invitation?.inviteCode };
      return submitRequest(formApi, signIn({ body, throwOnError: true }));
    },
  });

  return (
    <Card className="gap-3">
      <CredentialFields
        form={form}
        fields={CREDENTIAL_FIELD_NAMES}
        isInvited={Boolean(invitation)}
        passwordInput={passwordInput}
      />
      <FormErrorBanner form={form} />
      <form.AppForm>
        <form.SubmitButton label={t('auth.signIn.submit')} />
      </form.AppForm>
      <Button
        variant="ghost"
        size="small"
        className="-my-2"
        label={t('auth.signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate('ForgotPassword', { email: form.getFieldValue('email') })
        }
      />
    </Card>
  );
}
