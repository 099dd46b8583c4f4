import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import type { Timezone } from '@/api/generated';
import { DiscardGuard } from '@/components/discard-guard';
import { FormErrorBanner } from '@/components/form-error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { Banner, FormScrollView, withForm } from '@/components/ui';
import { SiteFields } from '@/features/sites/components/site-fields';
import { DEFAULT_SITE_VALUES } from '@/features/sites/site-form';
import { useIsOnline } from '@/lib/connection';

/** The site's fields above a pinned footer, which shows `children` and the submit button. */
export const SiteFormView = withForm({
  defaultValues: DEFAULT_SITE_VALUES,
  props: { timezones: [] as Timezone[], submitLabel: '' },
  render: function SiteFormView({ form, timezones, submitLabel, children }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const hasInvalidField = useStore(form.store, (state) => !state.isFieldsValid);

    return (
      <FormScrollView
        footer={
          <form.AppForm>
            {children}
            {/* On a small phone, the invalid field can be scrolled out of view. */}
            {hasInvalidField && <Banner tone="danger" message={t('sites.form.invalid')} />}
            <FormErrorBanner form={form} />
            <form.SubmitButton label={submitLabel} isDisabled={!isOnline} />
          </form.AppForm>
        }
      >
        <OfflineBanner />
        <SiteFields form={form} timezones={timezones} />
        <DiscardGuard form={form} />
      </FormScrollView>
    );
  },
});
