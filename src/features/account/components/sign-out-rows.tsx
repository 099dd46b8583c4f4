import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOutEverywhereMutation } from '@/api/generated/@tanstack/react-query.gen';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { ConfirmSheet, IconTile, ListRow } from '@/components/ui';
import { endSession } from '@/features/auth/end-session';
import { setSessionToken } from '@/features/auth/session-store';
import { useIsOnline } from '@/lib/connection';

export function SignOutRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="logout" />}
        title={t('account.signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={endSession}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOutEverywhere = useMutation({
    ...signOutEverywhereMutation(),
    onSuccess: () => setSessionToken(null),
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="cellphone-lock" tone="warning" />}
        title={t('account.signOutEverywhere.action')}
        subtitle={t('account.signOutEverywhere.hint')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <MutationConfirmSheet
        mutation={signOutEverywhere}
        isOpen={isSheetOpen}
        title={t('account.signOutEverywhere.title')}
        message={t('account.signOutEverywhere.message')}
        confirmLabel={t('account.signOutEverywhere.confirm')}
        onConfirm={() => signOutEverywhere.mutate({})}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
