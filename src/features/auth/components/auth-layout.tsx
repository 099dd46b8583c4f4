import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView, Screen, ScreenHeader } from '@/components/ui';

/** The height of the submit button, which stays above the keyboard. */
const KEYBOARD_OFFSET = 64;

/** The frame of a form that opens from Sign in. */
export function AuthLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} onBack={navigation.goBack} />
      <FormScrollView keyboardOffset={KEYBOARD_OFFSET}>{children}</FormScrollView>
    </Screen>
  );
}
