import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Zone } from '@/api/generated';
import { Chip } from '@/components/ui';
import { filterZones, ZONE_FILTERS, type ZoneFilter } from '@/features/zones/zone-filters';

type ZoneFilterChipsProps = {
  zones: Zone[];
  value: ZoneFilter;
  onChange: (filter: ZoneFilter) => void;
};

export function ZoneFilterChips({ zones, value, onChange }: ZoneFilterChipsProps) {
  const { t } = useTranslation();

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
      <View role="radiogroup" aria-label={t('zones.filters.label')} className="flex-row gap-2 px-4">
        {ZONE_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`zones.filters.${filter}`, { count: filterZones(zones, filter).length })}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
