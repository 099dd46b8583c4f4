import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { User } from '@/api/generated';
import { ActionSheet, Icon, Spinner } from '@/components/ui';
import { usePhotoActions } from '@/features/account/hooks/use-photo-actions';
import { UserAvatar } from '@/features/auth/components/user-avatar';
import { getUserName } from '@/features/auth/user-name';
import { useIsOnline } from '@/lib/connection';

export function PhotoButton({ user }: { user: User }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { choosePhoto, removePhoto, isPending } = usePhotoActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(user.photoPath ? 'account.photo.change' : 'account.photo.add')}
        aria-busy={isPending}
        disabled={isPending || !isOnline}
        onPress={user.photoPath ? () => setIsMenuOpen(true) : choosePhoto}
        className="active:opacity-70"
      >
        <UserAvatar name={getUserName(user)} photoPath={user.photoPath} size="large" />
        {isOnline && (
          <View className="absolute -right-2 -bottom-1 size-8 items-center justify-center rounded-full border-2 border-card bg-primary">
            {isPending ? (
              <Spinner color="on-primary" />
            ) : (
              <Icon name="camera-outline" size={16} color="on-primary" />
            )}
          </View>
        )}
      </Pressable>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('account.photo.title')}
        actions={[
          { label: t('account.photo.choose'), icon: 'image-outline', onPress: choosePhoto },
          {
            label: t('account.photo.remove'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: removePhoto,
          },
        ]}
      />
    </>
  );
}
