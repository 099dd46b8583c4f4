import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/date-field';
import { TIME_WINDOW_FIELD_NAMES, TimeWindowFields } from '@/components/time-window-fields';
import { Banner, getErrorText, SegmentedControl, SwitchRow } from '@/components/ui';
import { DisarmZonesField } from '@/features/grants/components/disarm-zones-field';
import type { GrantTerms } from '@/features/grants/grant-terms';
import type { GrantForm } from '@/features/grants/hooks/use-grant-form';
import {
  applyPreset,
  isMondayToFriday,
  limitToDate,
  type Preset,
  PRESETS,
  removeSingleDayLimit,
} from '@/features/grants/presets';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';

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
  const validFrom = useStore(form.store, ({ values }) => values.validFrom);

  function setTerms(terms: GrantTerms, nextPreset: Preset) {
    TERM_FIELD_NAMES.forEach((name) =>
      form.setFieldValue(name, terms[name], { dontValidate: true }),
    );
    form.setFieldValue('preset', nextPreset);
  }

  function selectPreset(nextPreset: Preset) {
    const { values } = form.state;
    const terms = preset === 'singleDay' ? removeSingleDayLimit(values, nextPreset) : values;
    setTerms(applyPreset(nextPreset, terms, utcOffsetMinutes, Date.now()), nextPreset);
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
      {preset === 'singleDay' && (
        <DateField
          label={t('grants.form.date')}
          placeholder={t('time.today')}
          today={today}
          value={validFrom === today ? null : validFrom}
          onChange={(date) => setTerms(limitToDate(form.state.values, date ?? today), preset)}
        />
      )}
      {preset === 'always' ? (
        <Banner tone="success" icon="clock-check-outline" message={t('grants.form.alwaysHint')} />
      ) : (
        <TimeWindowFields
          form={form}
          fields={TIME_WINDOW_FIELD_NAMES}
          hasDaysField={preset !== 'singleDay'}
        />
      )}
      <View>
        {preset !== 'singleDay' && <ValidityFields form={form} today={today} />}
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
        <form.Field name="validOnClosedDays">
          {({ state, handleChange }) => (
            <View className="border-t border-divider pt-2">
              <SwitchRow
                label={t('grants.form.validOnClosedDays')}
                description={t('grants.form.validOnClosedDaysHint')}
                isOn={state.value}
                onChange={handleChange}
              />
            </View>
          )}
        </form.Field>
      </View>
    </>
  );
}
