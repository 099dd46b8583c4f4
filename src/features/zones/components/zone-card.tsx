import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { Zone } from '@/api/generated';
import { Card, Icon, type IconName, Text, ZoneArtwork } from '@/components/ui';
import { ZoneBadges } from '@/features/zones/components/zone-badges';
import { useIsCompactLayout } from '@/features/zones/hooks/use-is-compact-layout';
import { useZoneStatusText } from '@/features/zones/hooks/use-zone-status-text';
import { isZoneLit, isZoneOffline } from '@/features/zones/zone-filters';
import { describeLightLevel } from '@/features/zones/zone-status';

function Metric({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View className="flex-row items-center gap-0.75">
      <Icon name={icon} size={15} color="muted" />
      <Text variant="captionStrong" isTabular aria-label={`${label} ${value}`}>
        {value}
      </Text>
    </View>
  );
}

function Metrics({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { lights, temperatureC, lux } = zone;

  if (lights.count === 0 && temperatureC === null && lux === null) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {lights.count > 0 && (
        <Metric
          icon="lightbulb-outline"
          label={t('zones.lights.title')}
          value={describeLightLevel(zone, t)}
        />
      )}
      {temperatureC !== null && (
        <Metric
          icon="thermometer"
          label={t('zones.readings.temperature')}
          value={t('zones.card.temperature', { value: temperatureC })}
        />
      )}
      {lux !== null && (
        <Metric
          icon="white-balance-sunny"
          label={t('zones.readings.lux')}
          value={t('zones.readings.luxValue', { value: lux })}
        />
      )}
    </View>
  );
}

type ZoneCardProps = {
  zone: Zone;
  /** Replaces the status line. */
  caption?: string;
  /** Without it, the card is read-only. */
  onOpen?: (zone: Zone) => void;
};

export const ZoneCard = memo(function ZoneCard({ zone, caption, onOpen }: ZoneCardProps) {
  const isCompact = useIsCompactLayout();
  const statusText = useZoneStatusText(zone);
  const details = (
    <View className="gap-2.5">
      <ZoneBadges zone={zone} />
      <Metrics zone={zone} />
    </View>
  );

  return (
    <Card
      variant={isZoneLit(zone) ? 'lit' : 'plain'}
      onPress={onOpen && (() => onOpen(zone))}
      className={cn('py-1.5 pr-1.5', isCompact && 'pb-3.5')}
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-2.5 py-2">
          <View>
            <Text variant="heading" numberOfLines={2}>
              {zone.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {caption ?? statusText}
            </Text>
          </View>
          {!isCompact && details}
        </View>
        <ZoneArtwork
          kind={zone.artwork}
          width={isCompact ? 88 : 136}
          level={zone.lights.level}
          isStale={isZoneOffline(zone)}
        />
      </View>
      {isCompact && details}
    </Card>
  );
});
