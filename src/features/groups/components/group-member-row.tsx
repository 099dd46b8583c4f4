import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Membership } from '@/api/generated';
import { IconButton, ListRow } from '@/components/ui';
import { PersonAvatar } from '@/features/people/components/person-avatar';
import { useIsOnline } from '@/lib/connection';

export function GroupMemberRow({ member, onRemove }: { member: Membership; onRemove: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <ListRow
          title={member.displayName}
          subtitle={member.status === 'invited' ? t('groups.members.invited') : member.email}
          leading={<PersonAvatar person={member} />}
          trailing={null}
          onPress={() =>
            navigation.navigate('Person', { siteId: member.siteId, membershipId: member.id })
          }
        />
      </View>
      <IconButton
        variant="ghost"
        icon="account-minus-outline"
        label={t('groups.members.remove', { name: member.displayName })}
        isDisabled={!isOnline}
        onPress={onRemove}
        className="-mr-2"
      />
    </View>
  );
}
