import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/generated';
import { QueryView } from '@/components/query-view';
import { Button, ChipGroup, Sheet, Skeleton, Text } from '@/components/ui';
import { GroupFormSheet } from '@/features/groups/components/group-form-sheet';
import { useGroups } from '@/features/groups/hooks/use-groups';
import { MutationFooter } from '@/features/people/components/mutation-footer';
import { usePersonDraft } from '@/features/people/hooks/use-person-draft';

type PersonGroupsSheetProps = { person: Membership; isOpen: boolean; onClose: () => void };

export function PersonGroupsSheet({ person, isOpen, onClose }: PersonGroupsSheetProps) {
  const { t } = useTranslation();
  const groupsQuery = useGroups(person.siteId);
  const [isCreating, setIsCreating] = useState(false);
  const { draft, setDraft, mutation, saveDraft, closeSheet } = usePersonDraft(person.id, onClose);
  const { groupIds = person.groupIds } = draft;
  const isDirty =
    groupIds.length !== person.groupIds.length ||
    groupIds.some((id) => !person.groupIds.includes(id));

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('people.groups.label')}
        subtitle={person.displayName}
        isDirty={isDirty}
        footer={
          <MutationFooter
            mutation={mutation}
            label={t('common.save')}
            isDisabled={!isDirty}
            onPress={saveDraft}
          />
        }
      >
        <Text color="muted">{t('people.groups.hint')}</Text>
        <QueryView query={groupsQuery} skeleton={<Skeleton className="h-11" />}>
          {(groups) => (
            <ChipGroup
              label={t('people.groups.label')}
              options={groups.map(({ id, name }) => ({ value: id, label: name }))}
              values={groupIds}
              onChange={(nextIds) => setDraft({ groupIds: nextIds })}
            />
          )}
        </QueryView>
        <Button
          variant="ghost"
          size="small"
          icon="plus"
          label={t('people.groups.create')}
          onPress={() => setIsCreating(true)}
          className="self-start px-1"
        />
      </Sheet>
      <GroupFormSheet
        siteId={person.siteId}
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onSaved={(group) => setDraft({ groupIds: [...groupIds, group.id] })}
      />
    </>
  );
}
