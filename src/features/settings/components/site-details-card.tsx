import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Site } from '@/api/generated';
import { Card, Text, ZoneArtwork } from '@/components/ui';
import { formatCoordinate } from '@/features/sites/coordinates';
import { getTimezoneCity } from '@/features/sites/timezones';

export function SiteDetailsCard({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { lat, lng } = site;

  return (
    <Card variant="lit" className="flex-row items-center gap-2 py-2.5 pr-2">
      <View className="flex-1">
        <Text variant="heading">{site.name}</Text>
        <Text variant="caption" color="muted">
          {t('settings.site.summary', {
            type: t(`sites.types.${site.type}`),
            city: getTimezoneCity(site.timezone),
          })}
        </Text>
        <Text variant="caption" color="muted">
          {lat === null || lng === null
            ? t('settings.site.noPosition')
            : `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`}
        </Text>
      </View>
      <ZoneArtwork kind={site.artwork} width={104} />
    </Card>
  );
}
