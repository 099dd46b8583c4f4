import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone } from '@/api/generated';
import { EmptyState, useContentPadding, ZoneArtwork } from '@/components/ui';
import { ZoneCard } from '@/features/zones/components/zone-card';
import { ZoneFilterChips } from '@/features/zones/components/zone-filter-chips';
import { ZoneSummary } from '@/features/zones/components/zone-summary';
import { filterZones, type ZoneFilter } from '@/features/zones/zone-filters';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

function CardSeparator() {
  return <View className="h-3" />;
}

type ZoneListProps = {
  siteId: string;
  zones: Zone[];
  filter: ZoneFilter;
  onFilterChange: (filter: ZoneFilter) => void;
};

export function ZoneList({ siteId, zones, filter, onFilterChange }: ZoneListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const openZone = useCallback(
    (zone: Zone) => navigation.navigate('ZoneDetail', { siteId, zoneId: zone.id }),
    [navigation, siteId],
  );
  // FlashList re-renders every mounted cell when `renderItem` changes identity.
  const renderZone = useCallback(
    ({ item }: ListRenderItemInfo<Zone>) => <ZoneCard zone={item} onOpen={openZone} />,
    [openZone],
  );

  return (
    <FlashList
      data={filterZones(zones, filter)}
      keyExtractor={(zone) => zone.id}
      renderItem={renderZone}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <ZoneSummary siteId={siteId} zones={zones} />
          <ZoneFilterChips zones={zones} value={filter} onChange={onFilterChange} />
        </View>
      }
      ListEmptyComponent={
        filter === 'all' ? null : (
          <EmptyState
            artwork={
              <ZoneArtwork kind="empty" width={160} level={filter === 'offline' ? 100 : 0} />
            }
            title={t(`zones.noMatches.${filter}.title`)}
            message={t(`zones.noMatches.${filter}.message`)}
            action={{
              label: t('zones.noMatches.showAll'),
              variant: 'card',
              onPress: () => onFilterChange('all'),
            }}
          />
        )
      }
      // Anchoring to a visible card would scroll the header away when the filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      {...refreshProps}
    />
  );
}
