import { revalidateLogic } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { storeSite } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import type { Site, Timezone } from '@/api/generated';
import { createSiteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { DiscardGuard } from '@/components/discard-guard';
import { FormErrorBanner } from '@/components/form-error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { FormScrollView, useAppForm } from '@/components/ui';
import { SiteFields } from '@/features/sites/components/site-fields';
import { createSiteSchema, DEFAULT_SITE_VALUES } from '@/features/sites/site-form';
import { findTimezone } from '@/features/sites/timezones';
import { useIsOnline } from '@/lib/connection';

type CreateSiteFormProps = { timezones: Timezone[]; onCreated: (site: Site) => void };

export function CreateSiteForm({ timezones, onCreated }: CreateSiteFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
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

  return (
    <FormScrollView
      footer={
        <form.AppForm>
          <FormErrorBanner form={form} />
          <form.SubmitButton label={t('sites.create')} isDisabled={!isOnline} />
        </form.AppForm>
      }
    >
      <OfflineBanner />
      <SiteFields form={form} timezones={timezones} />
      <DiscardGuard form={form} />
    </FormScrollView>
  );
}
