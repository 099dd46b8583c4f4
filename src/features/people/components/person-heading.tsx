import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Membership } from '@/api/generated';
import { Badge, Text } from '@/components/ui';
import { useGroups } from '@/features/groups/hooks/use-groups';
import { PersonAvatar } from '@/features/people/components/person-avatar';
import { filterPersonGroups } from '@/features/people/person-summary';

export function PersonHeading({ person }: { person: Membership }) {
  const { t } = useTranslation();
  const groups = filterPersonGroups(person, useGroups(person.siteId).data);

  return (
    <View className="items-center gap-2">
      <PersonAvatar person={person} size="large" />
      <View className="w-full gap-0.5">
        <Text role="heading" variant="title" className="text-center">
          {person.displayName}
        </Text>
        <Text selectable variant="caption" color="muted" className="text-center">
          {person.status === 'invited' ? t('people.invitation.notJoined') : person.email}
        </Text>
      </View>
      <View className="w-full flex-row flex-wrap justify-center gap-2">
        <Badge label={t(`sites.roles.${person.role}`)} className="bg-raised" />
        {groups.map((group) => (
          <Badge key={group.id} label={group.name} tone="secondary" icon="account-group-outline" />
        ))}
      </View>
    </View>
  );
}
