import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone } from '@/api/generated';
import { IconButton, IconTile, ListRow, Sheet } from '@/components/ui';
import { DeleteZoneSheet } from '@/features/zones/components/delete-zone-sheet';
import { ZoneFormSheet } from '@/features/zones/components/zone-form-sheet';
import { useUpdateZone } from '@/features/zones/hooks/use-zone-mutations';
import { useIsOnline } from '@/lib/connection';

export function ZoneMenu({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateZone = useUpdateZone();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('zones.menu.open')}
        onPress={() => setOpenSheet('menu')}
        isDisabled={!isOnline}
      />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={zone.name}>
        <View>
          <ListRow
            title={t('zones.menu.rename')}
            subtitle={t('zones.menu.renameHint')}
            leading={<IconTile icon="pencil-outline" tone="neutral" />}
            onPress={() => setOpenSheet('rename')}
          />
          <ListRow
            title={t('zones.menu.delete')}
            subtitle={t('zones.menu.deleteHint')}
            leading={<IconTile icon="trash-can-outline" tone="danger" />}
            onPress={() => setOpenSheet('delete')}
            isDestructive
          />
        </View>
      </Sheet>
      <ZoneFormSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('zones.menu.rename')}
        submitLabel={t('common.save')}
        defaultValues={{ name: zone.name, artwork: zone.artwork }}
        onSubmit={(body) => updateZone.mutateAsync({ path: { zoneId: zone.id }, body })}
      />
      <DeleteZoneSheet zone={zone} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
