import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Site } from '@/api/generated';
import { Card, Icon, Text, ZoneArtwork } from '@/components/ui';
import { formatPosition } from '@/features/sites/coordinates';
import { getTimezoneCity } from '@/features/sites/timezones';

export function SiteDetailsCard({ site, onPress }: { site: Site; onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <Card
      variant="lit"
      accessibilityHint={t('settings.site.hint')}
      onPress={onPress}
      className="flex-row items-center gap-2 py-2.5 pr-2"
    >
      <View className="flex-1">
        <View className="flex-row items-center">
          <Text variant="heading" className="shrink">
            {site.name}
          </Text>
          <Icon name="chevron-right" color="muted" />
        </View>
        <Text variant="caption" color="muted">
          {t('settings.site.summary', {
            type: t(`sites.types.${site.type}`),
            city: getTimezoneCity(site.timezone),
          })}
        </Text>
        <Text variant="caption" color="muted">
          {formatPosition(site) ?? t('settings.site.noPosition')}
        </Text>
      </View>
      <ZoneArtwork kind={site.artwork} width={104} />
    </Card>
  );
}
