import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessGroup } from '@/api/generated';
import { SectionHeader } from '@/components/ui';
import { AddMembersSheet } from '@/features/groups/components/add-members-sheet';
import { useIsOnline } from '@/lib/connection';

export function GroupMembersHeader({ siteId, group }: { siteId: string; group: AccessGroup }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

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
      <AddMembersSheet
        siteId={siteId}
        group={group}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
