import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateSite, storeSite } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import type { Site, Timezone } from '@/api/generated';
import { updateSiteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Banner, useAppForm } from '@/components/ui';
import { SiteFormView } from '@/features/sites/components/site-form-view';
import { createSiteSchema, getSiteValues } from '@/features/sites/site-form';
import { getTimezoneCity } from '@/features/sites/timezones';

type EditSiteFormProps = { site: Site; timezones: Timezone[]; onSaved: () => void };

export function EditSiteForm({ site, timezones, onSaved }: EditSiteFormProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const updateSite = useMutation({
    ...updateSiteMutation(),
    onSuccess: (savedSite) => {
      storeSite(queryClient, savedSite);
      // Cached timestamps are in the site's previous timezone.
      void invalidateSite(queryClient, site.id);
    },
  });
  const schema = createSiteSchema(t);
  const form = useAppForm({
    defaultValues: getSiteValues(site),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      const { lat = null, lng = null, ...details } = schema.parse(value);
      try {
        await updateSite.mutateAsync(
          { path: { siteId: site.id }, body: { ...details, lat, lng } },
          { onSuccess: onSaved },
        );
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });
  const timezone = useStore(form.store, (state) => state.values.timezone);

  return (
    <SiteFormView form={form} timezones={timezones} submitLabel={t('common.save')}>
      {timezone !== site.timezone && (
        <Banner
          icon="clock-outline"
          message={t('sites.details.timezoneWarning', { city: getTimezoneCity(timezone) })}
        />
      )}
    </SiteFormView>
  );
}
