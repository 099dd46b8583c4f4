import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DaysField } from '@/components/days-field';
import { TimeField } from '@/components/time-field';
import { Banner, getErrorText, SwitchRow, withFieldGroup } from '@/components/ui';
import { ALWAYS_WINDOW } from '@/lib/time-window';

/** The `fields` of `<TimeWindowFields>` in a form whose values extend `TimeWindow`. */
export const TIME_WINDOW_FIELD_NAMES = {
  days: 'days',
  from: 'from',
  to: 'to',
  endsNextDay: 'endsNextDay',
} as const;

export const TimeWindowFields = withFieldGroup({
  defaultValues: ALWAYS_WINDOW,
  props: { hasDaysField: true },
  render: function TimeWindowFieldGroup({ group, hasDaysField }) {
    const { t } = useTranslation();

    // A window lasts at most 24 hours, so an end that is after the start is on the same day.
    function updateEndsNextDay() {
      if (group.getFieldValue('to') > group.getFieldValue('from')) {
        group.setFieldValue('endsNextDay', false);
      }
    }

    return (
      <>
        {hasDaysField && (
          <group.Field name="days">
            {({ state, handleChange }) => (
              <DaysField
                days={state.value}
                onChange={handleChange}
                error={getErrorText(state.meta)}
              />
            )}
          </group.Field>
        )}
        <group.Field name="to" listeners={{ onChange: updateEndsNextDay }}>
          {(endField) => {
            const error = getErrorText(endField.state.meta);

            return (
              <>
                <View className="flex-row gap-3">
                  <group.Field name="from" listeners={{ onChange: updateEndsNextDay }}>
                    {(startField) => (
                      <TimeField
                        label={t('time.fields.from')}
                        value={startField.state.value}
                        onChange={startField.handleChange}
                        isInvalid={Boolean(error)}
                      />
                    )}
                  </group.Field>
                  <TimeField
                    label={t('time.fields.to')}
                    value={endField.state.value}
                    onChange={endField.handleChange}
                    isInvalid={Boolean(error)}
                  />
                </View>
                {error ? <Banner tone="danger" message={error} /> : null}
              </>
            );
          }}
        </group.Field>
        <group.Field name="endsNextDay">
          {({ state, handleChange }) => (
            <View className="-mb-2">
              <SwitchRow
                label={t('time.fields.endsNextDay')}
                isOn={state.value}
                onChange={handleChange}
              />
            </View>
          )}
        </group.Field>
      </>
    );
  },
});
