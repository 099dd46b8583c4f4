import { useTranslation } from 'react-i18next';

import { ZoneArtwork } from '@/components/ui';
import { AuthHeading } from '@/features/auth/components/auth-heading';
import { AuthLayout } from '@/features/auth/components/auth-layout';
import { SignUpForm } from '@/features/auth/components/sign-up-form';

export function SignUpScreen() {
  const { t } = useTranslation();

  return (
    <AuthLayout>
      <AuthHeading
        artwork={<ZoneArtwork kind="office" width={200} hasHalo />}
        title={t('auth.signUp.title')}
        subtitle={t('auth.signUp.subtitle')}
      />
      <SignUpForm />
    </AuthLayout>
  );
}
