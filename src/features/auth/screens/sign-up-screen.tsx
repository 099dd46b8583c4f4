import { useTranslation } from 'react-i18next';

import { FormScrollView, Screen, ScreenHeader, ZoneArtwork } from '@/components/ui';
import { AuthHeading } from '@/features/auth/components/auth-heading';
import { SignUpForm } from '@/features/auth/components/sign-up-form';
import type { RootScreenProps } from '@/lib/navigation';

/** The height of the button, which stays above the keyboard. */
const KEYBOARD_OFFSET = 64;

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} onBack={navigation.goBack} />
      <FormScrollView keyboardOffset={KEYBOARD_OFFSET}>
        <AuthHeading
          artwork={<ZoneArtwork kind="office" width={200} hasHalo />}
          title={t('auth.signUp.title')}
          subtitle={t('auth.signUp.subtitle')}
        />
        <SignUpForm />
      </FormScrollView>
    </Screen>
  );
}
