import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/generated';
import { ActionSheet, IconButton } from '@/components/ui';
import { TransferOwnershipSheet } from '@/features/people/components/transfer-ownership-sheet';

type PersonMenuProps = { person: Membership; canTransferOwnership: boolean };

export function PersonMenu({ person, canTransferOwnership }: PersonMenuProps) {
  const { siteId, userId } = person;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'transfer' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  if (userId === null) {
    return null;
  }

  const historyAction = {
    label: t('people.person.history'),
    description: t('people.person.historyHint'),
    icon: 'history',
    onPress: () => navigation.navigate('AccessHistory', { siteId, userId }),
  } as const;
  const transferAction = {
    label: t('people.transfer.action'),
    description: t('people.transfer.hint'),
    icon: 'crown-outline',
    onPress: () => setOpenSheet('transfer'),
    isDestructive: true,
  } as const;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('people.person.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={person.displayName}
        actions={canTransferOwnership ? [historyAction, transferAction] : [historyAction]}
      />
      <TransferOwnershipSheet
        person={person}
        isOpen={openSheet === 'transfer'}
        onClose={closeSheet}
      />
    </>
  );
}
