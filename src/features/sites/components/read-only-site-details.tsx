import { useTranslation } from 'react-i18next';

import type { Site } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import {
  Banner,
  Card,
  IconTile,
  ListGroup,
  ListRow,
  ScreenScrollView,
  Text,
  ZoneArtwork,
} from '@/components/ui';
import { formatPosition } from '@/features/sites/coordinates';
import { getTimezoneCity } from '@/features/sites/timezones';

export function ReadOnlySiteDetails({ site }: { site: Site }) {
  const { t } = useTranslation();

  return (
    <ScreenScrollView>
      <OfflineBanner />
      <Card className="items-center gap-2">
        <ZoneArtwork kind={site.artwork} width={180} hasHalo />
        <Text variant="heading" className="text-center">
          {site.name}
        </Text>
      </Card>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="domain" tone="success" />}
          title={t('sites.form.type')}
          subtitle={t(`sites.types.${site.type}`)}
        />
        <ListRow
          leading={<IconTile icon="clock-outline" tone="warning" />}
          title={t('sites.form.timezone')}
          subtitle={getTimezoneCity(site.timezone)}
        />
        <ListRow
          leading={<IconTile icon="map-marker-outline" tone="info" />}
          title={t('sites.details.position')}
          subtitle={formatPosition(site) ?? t('settings.site.noPosition')}
        />
      </ListGroup>
      <Banner tone="info" icon="lock-outline" message={t('sites.details.ownerOnly')} />
    </ScreenScrollView>
  );
}
