import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { AccessGroup } from '@/api/generated';
import { ActionChip, Chip, IconTile, ListGroup, ListRow } from '@/components/ui';
import { GroupFormSheet } from '@/features/groups/components/group-form-sheet';
import { useIsOnline } from '@/lib/connection';

type GroupFilterChipsProps = {
  siteId: string;
  groups?: AccessGroup[];
  selectedGroup: AccessGroup | undefined;
  onChange: (groupId: string | undefined) => void;
  onOpenGroup: (group: AccessGroup) => void;
};

/** The group filter, and under it a link to the selected group's page. */
export function GroupFilterChips({
  siteId,
  groups = [],
  selectedGroup,
  onChange,
  onOpenGroup,
}: GroupFilterChipsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <View className="gap-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
      >
        <View className="flex-row gap-2 px-4">
          <View
            role="radiogroup"
            aria-label={t('people.list.groupFilter')}
            className="flex-row gap-2"
          >
            <Chip
              label={t('people.list.all')}
              isSelected={!selectedGroup}
              onPress={() => onChange(undefined)}
            />
            {groups.map(({ id, name, memberCount }) => (
              <Chip
                key={id}
                label={t('people.list.groupChip', { name, count: memberCount })}
                isSelected={id === selectedGroup?.id}
                onPress={() => onChange(id)}
              />
            ))}
          </View>
          <ActionChip
            icon="plus"
            label={t('people.groups.create')}
            onPress={() => setIsCreating(true)}
            isDisabled={!isOnline}
          />
        </View>
      </ScrollView>
      {selectedGroup && (
        <ListGroup>
          <ListRow
            title={selectedGroup.name}
            subtitle={t('people.list.openGroup')}
            leading={<IconTile icon="account-group-outline" tone="secondary" />}
            onPress={() => onOpenGroup(selectedGroup)}
          />
        </ListGroup>
      )}
      <GroupFormSheet
        siteId={siteId}
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onSaved={onOpenGroup}
      />
    </View>
  );
}
