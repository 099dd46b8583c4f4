import { revalidateLogic } from '@tanstack/react-form';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, setServerErrors } from '@/api/errors';
import { deleteAccount } from '@/api/generated';
import { listSitesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { FormSheet } from '@/components/form-sheet';
import { IconTile, ListRow, showToast, Text, useAppForm } from '@/components/ui';
import { OwnedSitesSheet } from '@/features/account/components/owned-sites-sheet';
import { PasswordField } from '@/features/auth/components/password-field';
import { createSignInSchema } from '@/features/auth/schemas';
import { setSessionToken } from '@/features/auth/session-store';
import { useIsOnline } from '@/lib/connection';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: sites = [], refetch: refetchSites } = useQuery(listSitesOptions());
  const ownedSites = sites.filter(({ role }) => role === 'owner');
  const isOwner = ownedSites.length > 0;
  const closeSheet = () => setIsSheetOpen(false);

  const form = useAppForm({
    defaultValues: { password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createSignInSchema(t).pick({ password: true }) },
    onSubmit: async ({ value, formApi }) => {
      try {
        await deleteAccount({ body: value, throwOnError: true });
        setSessionToken(null);
        showToast({ title: t('account.delete.done') });
      } catch (error) {
        setServerErrors(formApi, error);
        if (hasErrorCode(error, 'owns_sites')) {
          void refetchSites();
        }
      }
    },
  });

  return (
    <>
      <ListRow
        isDestructive
        leading={<IconTile icon="account-remove-outline" tone="danger" />}
        title={t('account.delete.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <OwnedSitesSheet sites={ownedSites} isOpen={isSheetOpen && isOwner} onClose={closeSheet} />
      <FormSheet
        form={form}
        title={t('account.delete.title')}
        submitLabel={t('account.delete.confirm')}
        submitVariant="danger"
        isOpen={isSheetOpen && !isOwner}
        onClose={closeSheet}
      >
        <Text color="muted">{t('account.delete.message')}</Text>
        <form.AppField name="password">
          {() => <PasswordField returnKeyType="done" />}
        </form.AppField>
      </FormSheet>
    </>
  );
}
