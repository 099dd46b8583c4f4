import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import logoImage from '@assets/artwork/logo.svg';

import { Text } from './text';

export function Logo() {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center justify-center gap-2.5">
      <Image source={logoImage} style={{ width: 34, height: 34 }} />
      <Text variant="title">{t('common.appName')}</Text>
    </View>
  );
}
