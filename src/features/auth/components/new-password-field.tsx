import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { withFieldGroup } from '@/components/ui';
import { PasswordField } from '@/features/auth/components/password-field';

/** The password that replaces the current one. The keyboard's Go key submits the form. */
export const NewPasswordField = withFieldGroup({
  defaultValues: { password: '' },
  props: {} as { input: RefObject<TextInput | null> },
  render: function NewPasswordField({ group, input }) {
    const { t } = useTranslation();

    return (
      <group.AppField name="password">
        {() => (
          <PasswordField
            ref={input}
            isNew
            label={t('auth.fields.newPassword')}
            onSubmitEditing={() => void group.handleSubmit()}
          />
        )}
      </group.AppField>
    );
  },
});
