import { revalidateLogic } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { storeSite } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import type { Site, Timezone } from '@/api/generated';
import { createSiteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useAppForm } from '@/components/ui';
import { SiteFormView } from '@/features/sites/components/site-form-view';
import { createSiteSchema, DEFAULT_SITE_VALUES } from '@/features/sites/site-form';
import { findTimezone } from '@/features/sites/timezones';

type CreateSiteFormProps = { timezones: Timezone[]; onCreated: (site: Site) => void };

export function CreateSiteForm({ timezones, onCreated }: CreateSiteFormProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [calendar] = useCalendars();
  const phoneTimezone = findTimezone(timezones, calendar.timeZone ?? '');
  const createSite = useMutation({
    ...createSiteMutation(),
    onSuccess: (site) => storeSite(queryClient, site),
  });
  const schema = createSiteSchema(t);
  const form = useAppForm({
    defaultValues: { ...DEFAULT_SITE_VALUES, timezone: phoneTimezone?.name ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        await createSite.mutateAsync({ body: schema.parse(value) }, { onSuccess: onCreated });
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  return <SiteFormView form={form} timezones={timezones} submitLabel={t('sites.create')} />;
}
