import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { Banner, Button, Icon, Sheet, Skeleton, Text } from '@/components/ui';
import { ZonesField } from '@/features/schedules/components/zones-field';
import { useZones } from '@/features/zones/hooks/use-zones';
import { omitDeletedZoneIds } from '@/features/zones/zone-filters';

type DisarmZonesFieldProps = {
  siteId: string;
  zoneIds: string[];
  onChange: (zoneIds: string[]) => void;
  error?: string;
};

export function DisarmZonesField({ siteId, zoneIds, onChange, error }: DisarmZonesFieldProps) {
  const { t } = useTranslation();
  const zonesQuery = useZones(siteId);
  const [isOpen, setIsOpen] = useState(false);
  const count = omitDeletedZoneIds(zoneIds, zonesQuery.data).length;
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className="min-h-12 flex-row items-center gap-2 border-t border-divider py-2 active:opacity-70"
      >
        <View className="flex-1">
          <Text variant="label">{t('grants.disarm.label')}</Text>
          <Text variant="caption" color="muted">
            {t('grants.disarm.description')}
          </Text>
        </View>
        <Text color="muted">{t('grants.disarm.zoneCount', { count })}</Text>
        <Icon name="chevron-right" color="muted" />
      </Pressable>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('grants.disarm.label')}
        footer={<Button label={t('grants.disarm.done')} onPress={closeSheet} />}
      >
        <Banner tone="info" icon="shield-lock-open-outline" message={t('grants.disarm.hint')} />
        <QueryView query={zonesQuery} skeleton={<Skeleton className="h-32" />}>
          {(zones) => <ZonesField zones={zones} values={zoneIds} onChange={onChange} />}
        </QueryView>
      </Sheet>
    </>
  );
}
