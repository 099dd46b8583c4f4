import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { ActionSheet, IconButton } from '@/components/ui';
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
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={zone.name}
        actions={[
          {
            label: t('zones.menu.rename'),
            description: t('zones.menu.renameHint'),
            icon: 'pencil-outline',
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('zones.menu.delete'),
            description: t('zones.menu.deleteHint'),
            icon: 'trash-can-outline',
            onPress: () => setOpenSheet('delete'),
            isDestructive: true,
          },
        ]}
      />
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
