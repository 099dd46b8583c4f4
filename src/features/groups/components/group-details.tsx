import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessGroup, Membership } from '@/api/generated';
import { getPaginationProps } from '@/components/pagination';
import { QueryView } from '@/components/query-view';
import {
  IconTile,
  ListGroup,
  ListItemFrame,
  ListRow,
  Skeleton,
  useContentPadding,
} from '@/components/ui';
import { GroupGrants } from '@/features/groups/components/group-grants';
import { GroupMemberRow } from '@/features/groups/components/group-member-row';
import { GroupMembersHeader } from '@/features/groups/components/group-members-header';
import { RemoveMemberSheet } from '@/features/groups/components/remove-member-sheet';
import { usePeople } from '@/features/people/hooks/use-people';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

function NoMembersCard() {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        title={t('groups.members.emptyTitle')}
        subtitle={t('groups.members.emptyMessage')}
        leading={<IconTile icon="account-group-outline" />}
      />
    </ListGroup>
  );
}

/** The group's grants, above its paginated members. */
export function GroupDetails({ siteId, group }: { siteId: string; group: AccessGroup }) {
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const membersQuery = usePeople(siteId, { groupId: group.id });
  const members = membersQuery.data?.people ?? [];
  const [selectedMember, setSelectedMember] = useState<Membership>();
  const [isRemoveSheetOpen, setIsRemoveSheetOpen] = useState(false);

  function confirmRemoval(member: Membership) {
    setSelectedMember(member);
    setIsRemoveSheetOpen(true);
  }

  return (
    <>
      <FlashList
        data={members}
        keyExtractor={(member) => member.id}
        renderItem={({ item, index }) => (
          <ListItemFrame isFirst={index === 0} isLast={index === members.length - 1}>
            <GroupMemberRow member={item} onRemove={() => confirmRemoval(item)} />
          </ListItemFrame>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <GroupGrants siteId={siteId} group={group} />
            <GroupMembersHeader siteId={siteId} group={group} />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={membersQuery} skeleton={<Skeleton className="h-48 rounded-card" />}>
            {() => <NoMembersCard />}
          </QueryView>
        }
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        {...refreshProps}
        {...getPaginationProps(membersQuery)}
      />
      {selectedMember && (
        <RemoveMemberSheet
          group={group}
          member={selectedMember}
          isOpen={isRemoveSheetOpen}
          onClose={() => setIsRemoveSheetOpen(false)}
        />
      )}
    </>
  );
}
