import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Site, SiteSummary } from '@/api/generated';
import { Card, Text, ZoneArtwork } from '@/components/ui';
import { SiteStatusBadges } from '@/features/sites/components/site-status-badges';
import { useIsOnline } from '@/lib/connection';
import { useNumberFormatters } from '@/lib/number-format';

/** The width of the gutters and the text, which the artwork leaves free on a narrow phone. */
const RESERVED_WIDTH = 220;
const MAX_ARTWORK_WIDTH = 148;

function Figure({ value, caption }: { value: string; caption: string }) {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1 self-stretch">
      <Text variant="largeTitle" isTabular>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}

/** Shows today's energy use, or the lit zones of a site without meter data. */
function SummaryFigure({ summary }: { summary: SiteSummary }) {
  const { t } = useTranslation();
  const { formatKwh, formatNumber } = useNumberFormatters();

  if (summary.todayKwh !== null) {
    return <Figure value={formatKwh(summary.todayKwh)} caption={t('sites.kwhToday')} />;
  }
  if (summary.zoneCount === 0) {
    return <Text color="muted">{t('sites.noZones')}</Text>;
  }
  return (
    <Figure
      value={formatNumber(summary.litZoneCount)}
      caption={t('sites.litZones', { count: summary.zoneCount })}
    />
  );
}

export function SiteCard({ site, onPress }: { site: Site; onPress: () => void }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const { summary } = site;
  const isUnlit = summary !== null && summary.zoneCount > 0 && summary.litZoneCount === 0;

  return (
    <Card
      variant={isUnlit ? 'plain' : 'lit'}
      onPress={onPress}
      className="min-h-43 flex-row items-center pr-1.5"
    >
      <View className="flex-1 gap-4">
        <View>
          <Text variant="heading" numberOfLines={3}>
            {site.name}
          </Text>
          <Text variant="caption" color="muted">
            {t(`sites.types.${site.type}`)} · {t(`sites.roles.${site.role}`)}
          </Text>
        </View>
        {summary && (
          <View className="items-start gap-4">
            <SummaryFigure summary={summary} />
            <SiteStatusBadges summary={summary} />
          </View>
        )}
      </View>
      <ZoneArtwork
        kind={site.artwork}
        width={Math.min(width - RESERVED_WIDTH, MAX_ARTWORK_WIDTH)}
        level={isUnlit ? 0 : 100}
        isStale={!isOnline}
      />
    </Card>
  );
}
