import { useStore } from '@tanstack/react-form';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Timezone } from '@/api/generated';
import { Card, withForm, ZoneArtwork } from '@/components/ui';
import { PositionFields } from '@/features/sites/components/position-fields';
import { DEFAULT_SITE_VALUES, SITE_TYPE_ARTWORK, SITE_TYPES } from '@/features/sites/site-form';
import { buildTimezoneOptions } from '@/features/sites/timezones';

export const SiteFields = withForm({
  defaultValues: DEFAULT_SITE_VALUES,
  props: { timezones: [] as Timezone[] },
  render: function SiteFields({ form, timezones }) {
    const { t } = useTranslation();
    const selectedTimezone = useStore(form.store, (state) => state.values.timezone);
    const timezoneOptions = useMemo(
      () => buildTimezoneOptions(timezones, selectedTimezone, t),
      [timezones, selectedTimezone, t],
    );
    const typeOptions = SITE_TYPES.map((type) => ({
      value: type,
      label: t(`sites.types.${type}`),
      image: <ZoneArtwork kind={SITE_TYPE_ARTWORK[type]} width={68} />,
    }));

    return (
      <>
        <Card className="gap-3">
          <form.AppField name="name">
            {(field) => (
              <field.TextField
                label={t('sites.form.name')}
                placeholder={t('sites.form.namePlaceholder')}
                autoCapitalize="words"
                returnKeyType="done"
              />
            )}
          </form.AppField>
          <form.AppField name="type">
            {(field) => <field.ChoiceGrid label={t('sites.form.type')} options={typeOptions} />}
          </form.AppField>
        </Card>
        <Card className="gap-3">
          <form.AppField name="timezone">
            {(field) => (
              <field.SelectField
                label={t('sites.form.timezone')}
                placeholder={t('sites.form.timezonePlaceholder')}
                searchPlaceholder={t('sites.form.timezoneSearch')}
                options={timezoneOptions}
              />
            )}
          </form.AppField>
          <PositionFields form={form} />
        </Card>
      </>
    );
  },
});
