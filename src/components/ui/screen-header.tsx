import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

const BACK_ICONS = { back: 'chevron-left', close: 'close' } as const;

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  onBack: () => void;
  backVariant?: keyof typeof BACK_ICONS;
  action?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backVariant = 'back',
  action,
}: ScreenHeaderProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <IconButton
        icon={BACK_ICONS[backVariant]}
        label={t(`common.${backVariant}`)}
        onPress={() => onBack()}
      />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2} className="px-1.5 text-center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={2} className="px-1.5 text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  );
}
