import { revalidateLogic } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setServerErrors } from '@/api/errors';
import type { Site } from '@/api/generated';
import { deleteSiteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormSheet } from '@/components/form-sheet';
import { Banner, IconTile, ListRow, Text, useAppForm } from '@/components/ui';
import { useSiteExit } from '@/features/sites/hooks/use-site-exit';
import { useIsOnline } from '@/lib/connection';

/** Deletes `site` once its name is typed. The server compares the names. */
export function DeleteSiteRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const exitSite = useSiteExit(site.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const siteName = site.name;
  const nameHint = t('sites.delete.nameHint', { siteName });
  const deleteSite = useMutation({
    ...deleteSiteMutation(),
    onSuccess: () => exitSite(t('sites.delete.done', { siteName })),
  });
  const form = useAppForm({
    defaultValues: { name: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ name: z.string().trim().min(1, nameHint) }) },
    onSubmit: async ({ value, formApi }) => {
      try {
        await deleteSite.mutateAsync({ path: { siteId: site.id }, query: value });
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  return (
    <>
      <ListRow
        isDestructive
        leading={<IconTile icon="trash-can-outline" tone="danger" />}
        title={t('sites.delete.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <FormSheet
        form={form}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('sites.delete.title', { siteName })}
        submitLabel={t('sites.delete.confirm')}
        submitVariant="danger"
      >
        <Text color="muted">{t('sites.delete.message')}</Text>
        <Banner tone="danger" message={t('sites.delete.warning')} />
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label={t('sites.delete.name')}
              hint={nameHint}
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
            />
          )}
        </form.AppField>
      </FormSheet>
    </>
  );
}
