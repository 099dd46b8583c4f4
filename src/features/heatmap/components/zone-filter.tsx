import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Zone } from '@/api/generated';
import { Icon, OptionSheet, Text } from '@/components/ui';

const ALL_ZONES = 'all';

type ZoneFilterProps = {
  zones: Zone[];
  /** undefined selects the whole site. */
  selectedZone: Zone | undefined;
  onChange: (zoneId: string | undefined) => void;
};

export function ZoneFilter({ zones, selectedZone, onChange }: ZoneFilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = selectedZone?.name ?? t('heatmap.allZones');

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('heatmap.selectedZone', { name })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className="min-h-11 min-w-20 flex-1 flex-row items-center justify-end gap-0.5 active:opacity-70"
      >
        <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Pressable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('heatmap.zone')}
        options={[
          { value: ALL_ZONES, label: t('heatmap.allZones') },
          ...zones.map((zone) => ({ value: zone.id, label: zone.name })),
        ]}
        value={selectedZone?.id ?? ALL_ZONES}
        onChange={(value) => onChange(value === ALL_ZONES ? undefined : value)}
      />
    </>
  );
}
