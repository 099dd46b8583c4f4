import { useTranslation } from 'react-i18next';

import { ZoneArtwork } from '@/components/ui';
import { AuthHeading } from '@/features/auth/components/auth-heading';
import { AuthLayout } from '@/features/auth/components/auth-layout';
import { SignUpForm } from '@/features/auth/components/sign-up-form';
import { useArtworkWidth } from '@/features/auth/hooks/use-artwork-width';

const MAX_ARTWORK_WIDTH = 200;
const CONTENT_HEIGHT = 580;

export function SignUpScreen() {
  const { t } = useTranslation();
  const artworkWidth = useArtworkWidth(CONTENT_HEIGHT, MAX_ARTWORK_WIDTH);

  return (
    <AuthLayout>
      <AuthHeading
        artwork={<ZoneArtwork kind="office" width={artworkWidth} hasHalo />}
        title={t('auth.signUp.title')}
        subtitle={t('auth.signUp.subtitle')}
      />
      <SignUpForm />
    </AuthLayout>
  );
}
