import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

import { withFieldGroup } from '@/components/ui';
import { EmailField } from '@/features/auth/components/email-field';
import { PasswordField } from '@/features/auth/components/password-field';

type CredentialFieldsProps = {
  isInvited: boolean;
  isNewPassword?: boolean;
  emailInput?: RefObject<TextInput | null>;
  passwordInput: RefObject<TextInput | null>;
};

/** The `fields` of `<CredentialFields>`. */
export const CREDENTIAL_FIELD_NAMES = { email: 'email', password: 'password' } as const;

/** The address and the password. The keyboard's Go key submits the form. */
export const CredentialFields = withFieldGroup({
  defaultValues: { email: '', password: '' },
  props: {} as CredentialFieldsProps,
  render: function CredentialFields({
    group,
    isInvited,
    isNewPassword,
    emailInput,
    passwordInput,
  }) {
    return (
      <>
        <group.AppField name="email">
          {() => (
            <EmailField
              ref={emailInput}
              isInvited={isInvited}
              onSubmitEditing={() => passwordInput.current?.focus()}
            />
          )}
        </group.AppField>
        <group.AppField name="password">
          {() => (
            <PasswordField
              ref={passwordInput}
              isNew={isNewPassword}
              onSubmitEditing={() => void group.handleSubmit()}
            />
          )}
        </group.AppField>
      </>
    );
  },
});
