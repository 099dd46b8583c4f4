import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessGroup, Membership } from '@/api/generated';
import {
  DiscardSheet,
  PickerRow,
  SheetHeader,
  SheetModal,
  showToast,
  toggleValue,
  useBottomInset,
} from '@/components/ui';
import { useGroupMutations } from '@/features/groups/hooks/use-group-mutations';
import { MutationFooter } from '@/features/people/components/mutation-footer';
import { PersonAvatar } from '@/features/people/components/person-avatar';
import { PickerList } from '@/features/people/components/picker-list';

type AddMembersSheetProps = {
  siteId: string;
  group: AccessGroup;
  isOpen: boolean;
  onClose: () => void;
};

/** Adds the selected people to `group`. The selection is kept across searches. */
export function AddMembersSheet({ siteId, group, isOpen, onClose }: AddMembersSheetProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const { updateGroup } = useGroupMutations(siteId);
  const isDirty = selectedIds.length > 0;
  const requestClose = isDirty ? () => setIsConfirming(true) : closeSheet;

  function closeSheet() {
    setIsConfirming(false);
    setSelectedIds([]);
    updateGroup.reset();
    onClose();
  }

  function handleSuccess() {
    showToast({ title: t('groups.members.added', { count: selectedIds.length }) });
    closeSheet();
  }

  function addMembers() {
    updateGroup.mutate(
      { path: { groupId: group.id }, body: { addMembershipIds: selectedIds } },
      { onSuccess: handleSuccess },
    );
  }

  function renderPerson(person: Membership) {
    const isGroupMember = person.groupIds.includes(group.id);
    const subtitle = person.status === 'invited' ? t('people.invitation.notJoined') : person.email;

    return (
      <PickerRow
        role="checkbox"
        title={person.displayName}
        subtitle={isGroupMember ? t('people.picker.alreadyInGroup') : subtitle}
        leading={<PersonAvatar person={person} />}
        isChecked={isGroupMember || selectedIds.includes(person.id)}
        isDisabled={isGroupMember}
        onPress={() => setSelectedIds((ids) => toggleValue(ids, person.id))}
      />
    );
  }

  return (
    <>
      <SheetModal isOpen={isOpen} onClose={requestClose} canSwipeToClose={!isDirty} isFullHeight>
        <SheetHeader title={t('groups.members.add')} subtitle={group.name} onClose={requestClose} />
        <PickerList siteId={siteId} renderPerson={renderPerson} />
        <View className="gap-2 px-5 pt-3" style={{ paddingBottom }}>
          <MutationFooter
            mutation={updateGroup}
            label={t('people.picker.add', { count: selectedIds.length })}
            isDisabled={!isDirty}
            onPress={addMembers}
          />
        </View>
      </SheetModal>
      <DiscardSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={closeSheet}
      />
    </>
  );
}
