import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Membership } from '@/api/generated';
import {
  DiscardSheet,
  SheetHeader,
  SheetModal,
  toggleValue,
  useBottomInset,
  PickerRow,
} from '@/components/ui';
import { MutationFooter } from '@/features/people/components/mutation-footer';
import { PersonAvatar } from '@/features/people/components/person-avatar';
import { PickerList } from '@/features/people/components/picker-list';

type PeoplePickerSheetProps = {
  siteId: string;
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The members of this group cannot be selected. */
  groupId: string;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (membershipIds: string[]) => Promise<unknown>;
};

/** Picks people to add to a group. The selection is kept across searches. */
export function PeoplePickerSheet({
  siteId,
  isOpen,
  onClose,
  title,
  groupId,
  onSubmit,
}: PeoplePickerSheetProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const submission = useMutation({ mutationFn: () => onSubmit(selectedIds) });
  const isDirty = selectedIds.length > 0;
  const requestClose = isDirty ? () => setIsConfirming(true) : closeSheet;

  function closeSheet() {
    setIsConfirming(false);
    setSelectedIds([]);
    submission.reset();
    onClose();
  }

  function renderPerson(person: Membership) {
    const isGroupMember = person.groupIds.includes(groupId);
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
        <SheetHeader title={title} onClose={requestClose} />
        <PickerList siteId={siteId} renderPerson={renderPerson} />
        <View className="gap-2 px-5 pt-3" style={{ paddingBottom }}>
          <MutationFooter
            mutation={submission}
            label={t('people.picker.add', { count: selectedIds.length })}
            isDisabled={!isDirty}
            onPress={() => submission.mutate(undefined, { onSuccess: closeSheet })}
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
