import { useTranslation } from 'react-i18next';

import type { AccessGroup, Membership } from '@/api/generated';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { useGroupMutations } from '@/features/groups/hooks/use-group-mutations';

type RemoveMemberSheetProps = {
  group: AccessGroup;
  member: Membership;
  isOpen: boolean;
  onClose: () => void;
};

export function RemoveMemberSheet({ group, member, isOpen, onClose }: RemoveMemberSheetProps) {
  const { t } = useTranslation();
  const { updateGroup } = useGroupMutations(member.siteId);

  function removeMember() {
    updateGroup.mutate(
      { path: { groupId: group.id }, body: { removeMembershipIds: [member.id] } },
      { onSuccess: onClose },
    );
  }

  return (
    <MutationConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('groups.members.removeTitle', { name: member.displayName, group: group.name })}
      message={t('groups.members.removeMessage')}
      confirmLabel={t('groups.members.removeConfirm')}
      mutation={updateGroup}
      onConfirm={removeMember}
    />
  );
}
