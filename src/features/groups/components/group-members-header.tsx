import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessGroup } from '@/api/generated';
import { SectionHeader, showToast } from '@/components/ui';
import { useGroupMutations } from '@/features/groups/hooks/use-group-mutations';
import { PeoplePickerSheet } from '@/features/people/components/people-picker-sheet';
import { useIsOnline } from '@/lib/connection';

export function GroupMembersHeader({ siteId, group }: { siteId: string; group: AccessGroup }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { updateGroup } = useGroupMutations(siteId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function addMembers(addMembershipIds: string[]) {
    await updateGroup.mutateAsync({ path: { groupId: group.id }, body: { addMembershipIds } });
    showToast({ title: t('groups.members.added', { count: addMembershipIds.length }) });
  }

  return (
    <View className="pt-2">
      <SectionHeader
        title={t('groups.members.title', { count: group.memberCount })}
        size="large"
        action={{
          label: t('groups.members.add'),
          onPress: () => setIsPickerOpen(true),
          isDisabled: !isOnline,
        }}
      />
      <PeoplePickerSheet
        siteId={siteId}
        groupId={group.id}
        title={t('groups.members.addTitle', { name: group.name })}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSubmit={addMembers}
      />
    </View>
  );
}
