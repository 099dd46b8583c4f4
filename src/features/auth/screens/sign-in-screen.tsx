import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, FormScrollView, Logo, Screen, ZoneArtwork } from '@/components/ui';
import { AuthHeading } from '@/features/auth/components/auth-heading';
import { SignInForm } from '@/features/auth/components/sign-in-form';
import { useArtworkWidth } from '@/features/auth/hooks/use-artwork-width';
import { useSessionStore } from '@/features/auth/session-store';
import type { RootScreenProps } from '@/lib/navigation';

const MAX_ARTWORK_WIDTH = 264;
const CONTENT_HEIGHT = 530;
/** The height of the password field and the button, which stay above the keyboard. */
const KEYBOARD_OFFSET = 120;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const artworkWidth = useArtworkWidth(CONTENT_HEIGHT, MAX_ARTWORK_WIDTH);

  return (
    <Screen>
      <FormScrollView keyboardOffset={KEYBOARD_OFFSET}>
        <View className="-mb-3 pt-3">
          <Logo />
        </View>
        <AuthHeading
          artwork={<ZoneArtwork kind="lobby" width={artworkWidth} hasHalo />}
          title={t('auth.signIn.title')}
          subtitle={t('auth.signIn.subtitle')}
        />
        {isSessionExpired && <Banner icon="logout" message={t('auth.signIn.sessionExpired')} />}
        <SignInForm />
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="card"
            size="small"
            className="grow"
            label={t('auth.signUp.submit')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant="card"
            size="small"
            className="grow"
            label={t('invitations.useCode')}
            onPress={() => navigation.navigate('JoinSite')}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}
