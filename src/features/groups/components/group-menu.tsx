import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccessGroup } from '@/api/generated';
import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import { DeleteGroupSheet } from '@/features/groups/components/delete-group-sheet';
import { GroupFormSheet } from '@/features/groups/components/group-form-sheet';
import { useIsOnline } from '@/lib/connection';

export function GroupMenu({ siteId, group }: { siteId: string; group: AccessGroup }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const actions: SheetAction[] = [
    {
      label: t('groups.menu.rename'),
      icon: 'pencil-outline',
      onPress: () => setOpenSheet('rename'),
    },
    {
      label: t('groups.menu.delete'),
      icon: 'trash-can-outline',
      onPress: () => setOpenSheet('delete'),
      isDestructive: true,
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('groups.menu.open')}
        onPress={() => setOpenSheet('menu')}
        isDisabled={!isOnline}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={group.name}
        actions={actions}
      />
      <GroupFormSheet
        siteId={siteId}
        group={group}
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
      />
      <DeleteGroupSheet
        siteId={siteId}
        group={group}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
      />
    </>
  );
}
