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

  function clampLastDate({ value: firstDate }: { value: string }) {
    if (form.getFieldValue('lastDate') < firstDate) {
      form.setFieldValue('lastDate', firstDate);
    }
  }

  return (
    <form.Field name="lastDate">
      {(lastField) => {
        const error = getErrorText(lastField.state.meta);

        return (
          <View>
            <View className="flex-row flex-wrap gap-3">
              <form.Field name="firstDate" listeners={{ onChange: clampLastDate }}>
                {({ state, handleChange }) => (
                  <DateButton
                    label={t('schedules.closedDays.form.firstDate')}
                    value={state.value}
                    onChange={handleChange}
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
