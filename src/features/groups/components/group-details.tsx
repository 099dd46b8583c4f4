import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessGroup, Membership } from '@/api/generated';
import { ListSkeleton } from '@/components/list-skeleton';
import { getPaginationProps } from '@/components/pagination';
import { QueryView } from '@/components/query-view';
import { IconTile, ListGroup, ListItemFrame, ListRow, useContentPadding } from '@/components/ui';
import { GroupGrants } from '@/features/groups/components/group-grants';
import { GroupMemberRow } from '@/features/groups/components/group-member-row';
import { GroupMembersHeader } from '@/features/groups/components/group-members-header';
import { RemoveMemberSheet } from '@/features/groups/components/remove-member-sheet';
import { usePeople } from '@/features/people/hooks/use-people';
import { useEditorState } from '@/lib/use-editor-state';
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
  const removal = useEditorState<Membership>();

  return (
    <>
      <FlashList
        data={members}
        keyExtractor={(member) => member.id}
        renderItem={({ item, index }) => (
          <ListItemFrame isFirst={index === 0} isLast={index === members.length - 1}>
            <GroupMemberRow member={item} onRemove={() => removal.openEditor(item)} />
          </ListItemFrame>
        )}
        ListHeaderComponent={
          <View className="gap-3 pt-2 pb-3">
            <GroupGrants siteId={siteId} group={group} />
            <GroupMembersHeader siteId={siteId} group={group} />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={membersQuery} skeleton={<ListSkeleton rowCount={3} />}>
            {() => <NoMembersCard />}
          </QueryView>
        }
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        {...refreshProps}
        {...getPaginationProps(membersQuery)}
      />
      {removal.item && (
        <RemoveMemberSheet
          group={group}
          member={removal.item}
          isOpen={removal.isOpen}
          onClose={removal.closeEditor}
        />
      )}
    </>
  );
}
