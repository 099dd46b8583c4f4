import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundTextField } from '@/components/ui';

type EmailFieldProps = Omit<ComponentProps<typeof BoundTextField>, 'label'> & {
  /** Whether the address belongs to an invitation, and so cannot be edited. */
  isInvited?: boolean;
};

/** The account's address. Render it inside `form.AppField`. */
export function EmailField({ isInvited = false, ...props }: EmailFieldProps) {
  const { t } = useTranslation();

  return (
    <BoundTextField
      label={t('auth.fields.email')}
      hint={isInvited ? t('auth.fields.invitedEmailHint') : undefined}
      readOnly={isInvited}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      returnKeyType="next"
      submitBehavior="submit"
      // iOS pairs a saved password only with a `username` field.
      textContentType="username"
      {...props}
    />
  );
}
