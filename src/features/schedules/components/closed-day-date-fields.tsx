import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldButton, FieldMessage, getErrorText } from '@/components/ui';
import type { ClosedDayForm } from '@/features/schedules/hooks/use-closed-day-form';
import { formatDate } from '@/lib/time';
import { useAdapters } from '@/platform';

type DateButtonProps = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  today: string;
  isInvalid?: boolean;
};

function DateButton({ today, isInvalid, ...pickerProps }: DateButtonProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className="min-w-40 flex-1">
      <FieldButton
        label={pickerProps.label}
        valueText={formatDate(pickerProps.value, today, t)}
        icon="calendar-blank-outline"
        onPress={() => setIsOpen(true)}
        isExpanded={isOpen}
        isInvalid={isInvalid}
      />
      <DateTimePicker
        mode="date"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        {...pickerProps}
      />
    </View>
  );
}

export function ClosedDayDateFields({ form, today }: { form: ClosedDayForm; today: string }) {
  const { t } = useTranslation();

  /** Also moves `lastDate`, to keep a one-day range at one day and any range in order. */
  function setFirstDate(nextFirstDate: string) {
    const { firstDate, lastDate } = form.state.values;
    form.setFieldValue('firstDate', nextFirstDate);
    if (lastDate === firstDate || lastDate < nextFirstDate) {
      form.setFieldValue('lastDate', nextFirstDate);
    }
  }

  return (
    <form.Field name="lastDate">
      {(lastField) => {
        const error = getErrorText(lastField.state.meta);

        return (
          <View>
            <View className="flex-row flex-wrap gap-3">
              <form.Field name="firstDate">
                {({ state }) => (
                  <DateButton
                    label={t('schedules.closedDays.form.firstDate')}
                    value={state.value}
                    onChange={setFirstDate}
                    today={today}
                  />
                )}
              </form.Field>
              <DateButton
                label={t('schedules.closedDays.form.lastDate')}
                value={lastField.state.value}
                onChange={lastField.handleChange}
                today={today}
                isInvalid={Boolean(error)}
              />
            </View>
            <FieldMessage error={error} />
          </View>
        );
      }}
    </form.Field>
  );
}
