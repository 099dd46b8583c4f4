import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { IconButton } from '@/components/ui';
import { UserAvatar } from '@/features/auth/components/user-avatar';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { getUserName } from '@/features/auth/user-name';

export function AccountButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const label = t('sites.account');

  if (!user) {
    return <IconButton icon="account-outline" label={label} onPress={onPress} />;
  }
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className="active:opacity-70">
      <UserAvatar name={getUserName(user)} photoPath={user.photoPath} />
    </Pressable>
  );
}
