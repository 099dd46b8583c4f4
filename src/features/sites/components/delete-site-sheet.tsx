import { revalidateLogic } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { removeSite } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import type { Site } from '@/api/generated';
import { deleteSiteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormSheet } from '@/components/form-sheet';
import { Banner, Text, useAppForm } from '@/components/ui';

type DeleteSiteSheetProps = { site: Site; isOpen: boolean; onClose: () => void };

/**
 * Deletes `site` once its name is typed. The server compares the names. When the site leaves the
 * cache, its open screens close and `useMembershipNotice` confirms the deletion.
 */
export function DeleteSiteSheet({ site, isOpen, onClose }: DeleteSiteSheetProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const siteName = site.name;
  const nameHint = t('sites.delete.nameHint', { siteName });
  const deleteSite = useMutation({
    ...deleteSiteMutation(),
    onSuccess: () => {
      onClose();
      removeSite(queryClient, site.id);
    },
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
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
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
  );
}
