import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { AccessGroup, DoorGrant } from '@/api/generated';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { showToast } from '@/components/ui';
import { formatDeviceNames } from '@/features/commands/device-names';
import { useGroupGrants } from '@/features/grants/hooks/use-grants';
import { useGroupMutations } from '@/features/groups/hooks/use-group-mutations';

const MAX_NAMED_DOOR_COUNT = 12;

/** `grants` is undefined until the group's grants have loaded. */
function describeDeletion(
  memberCount: number,
  grants: DoorGrant[] | undefined,
  t: TFunction,
): string {
  if (memberCount === 0) {
    return t('groups.delete.withoutMembers');
  }
  if (grants?.length === 0) {
    return t('groups.delete.withoutDoors');
  }
  const doorNames = [...new Set(grants?.map((grant) => grant.doorName))];
  const doors = grants
    ? formatDeviceNames(doorNames, MAX_NAMED_DOOR_COUNT, t)
    : t('groups.delete.unknownDoors');
  return t('groups.delete.withDoors', { count: memberCount, doors });
}

type DeleteGroupSheetProps = {
  siteId: string;
  group: AccessGroup;
  isOpen: boolean;
  onClose: () => void;
};

export function DeleteGroupSheet({ siteId, group, isOpen, onClose }: DeleteGroupSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: grants } = useGroupGrants(siteId, group.id);
  const { deleteGroup } = useGroupMutations(siteId);

  function handleSuccess() {
    showToast({ title: t('groups.deleted') });
    onClose();
    navigation.goBack();
  }

  return (
    <MutationConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('groups.delete.title', { name: group.name })}
      message={describeDeletion(group.memberCount, grants, t)}
      confirmLabel={t('groups.menu.delete')}
      mutation={deleteGroup}
      onConfirm={() =>
        deleteGroup.mutate({ path: { groupId: group.id } }, { onSuccess: handleSuccess })
      }
    />
  );
}
