import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/date-field';
import { TIME_WINDOW_FIELD_NAMES, TimeWindowFields } from '@/components/time-window-fields';
import { Banner, getErrorText, SegmentedControl, SwitchRow } from '@/components/ui';
import { DisarmZonesField } from '@/features/grants/components/disarm-zones-field';
import type { GrantForm } from '@/features/grants/hooks/use-grant-form';
import { applyPreset, isMondayToFriday, type Preset, PRESETS } from '@/features/grants/presets';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { formatDate, formatWeekday, getWeekday } from '@/lib/time';

const DATE_FIELD_NAMES = ['validFrom', 'validUntil'] as const;
const TERM_FIELD_NAMES = [...Object.values(TIME_WINDOW_FIELD_NAMES), ...DATE_FIELD_NAMES];

function ValidityFields({ form, today }: { form: GrantForm; today: string }) {
  const { t } = useTranslation();

  return (
    <View>
      {DATE_FIELD_NAMES.map((name) => (
        <View key={name} className="border-t border-divider">
          <form.Field name={name}>
            {({ state, handleChange }) => (
              <DateField
                label={t(`grants.form.${name}`)}
                placeholder={t(`grants.form.${name}Placeholder`)}
                today={today}
                value={state.value}
                onChange={handleChange}
                error={getErrorText(state.meta)}
              />
            )}
          </form.Field>
        </View>
      ))}
    </View>
  );
}

export function GrantTermsFields({ form, siteId }: { form: GrantForm; siteId: string }) {
  const { t } = useTranslation();
  const { today, utcOffsetMinutes } = useSiteClock(siteId);
  const preset = useStore(form.store, ({ values }) =>
    values.preset === 'weekdays' && !isMondayToFriday(values.days) ? 'custom' : values.preset,
  );

  function selectPreset(nextPreset: Preset) {
    const { values } = form.state;
    // The dates of "today" would limit a weekly preset to one day.
    const shouldClearDates = preset === 'today' && nextPreset !== 'custom';
    const currentTerms = shouldClearDates
      ? { ...values, validFrom: null, validUntil: null }
      : values;
    const terms = applyPreset(nextPreset, currentTerms, utcOffsetMinutes, Date.now());
    TERM_FIELD_NAMES.forEach((name) =>
      form.setFieldValue(name, terms[name], { dontValidate: true }),
    );
    form.setFieldValue('preset', nextPreset);
  }

  return (
    <>
      <form.Field name="preset">
        {() => (
          <SegmentedControl
            label={t('grants.form.when')}
            options={PRESETS.map((value) => ({ value, label: t(`grants.presets.${value}`) }))}
            value={preset}
            onChange={selectPreset}
          />
        )}
      </form.Field>
      {preset === 'today' && (
        <Banner
          tone="success"
          icon="calendar-today"
          message={t('grants.form.todayHint', {
            day: formatWeekday(getWeekday(today), 'long'),
            date: formatDate(today, today, t),
          })}
        />
      )}
      {preset === 'always' ? (
        <Banner tone="success" icon="clock-check-outline" message={t('grants.form.alwaysHint')} />
      ) : (
        <TimeWindowFields
          form={form}
          fields={TIME_WINDOW_FIELD_NAMES}
          hasDaysField={preset !== 'today'}
        />
      )}
      {preset !== 'today' && <ValidityFields form={form} today={today} />}
      <form.Field name="validOnClosedDays">
        {({ state, handleChange }) => (
          <SwitchRow
            label={t('grants.form.validOnClosedDays')}
            description={t('grants.form.validOnClosedDaysHint')}
            isOn={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="disarmZoneIds">
        {({ state, handleChange }) => (
          <DisarmZonesField
            siteId={siteId}
            zoneIds={state.value}
            onChange={handleChange}
            error={getErrorText(state.meta)}
          />
        )}
      </form.Field>
    </>
  );
}
