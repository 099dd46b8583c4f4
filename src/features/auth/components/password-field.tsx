import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundTextField } from '@/components/ui';
import { MIN_PASSWORD_LENGTH } from '@/features/auth/schemas';

type PasswordFieldProps = Partial<ComponentProps<typeof BoundTextField>> & { isNew?: boolean };

/** A current or a new password. Render it inside `form.AppField`. */
export function PasswordField({ isNew = false, ...props }: PasswordFieldProps) {
  const { t } = useTranslation();

  return (
    <BoundTextField
      label={t('auth.fields.password')}
      hint={isNew ? t('auth.fields.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      // iOS suggests only passwords that follow these rules.
      passwordRules={isNew ? `minlength: ${MIN_PASSWORD_LENGTH};` : undefined}
      returnKeyType="go"
      secureTextEntry
      {...props}
    />
  );
}
