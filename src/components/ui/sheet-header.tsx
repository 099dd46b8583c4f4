import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/lib/announcements';

import { IconButton } from './icon-button';
import { Text } from './text';

export type SheetHeaderProps = { title: string; subtitle?: string; onClose: () => void };

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <View className="flex-row items-center gap-3 px-5 pb-3">
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        variant="secondary"
        icon="close"
        label={t('common.close')}
        onPress={() => onClose()}
      />
    </View>
  );
}
