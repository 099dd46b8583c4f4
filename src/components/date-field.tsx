import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldMessage, Icon, IconButton, Text } from '@/components/ui';
import { formatDate } from '@/lib/time';
import { useAdapters } from '@/platform';

type DateFieldProps = {
  label: string;
  /** An ISO 8601 date. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The site's date, on which the picker opens while `value` is null. */
  today: string;
  placeholder: string;
  error?: string;
};

/** A row that holds an optional date. */
export function DateField({ label, value, onChange, today, placeholder, error }: DateFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value === null ? placeholder : formatDate(value, today, t);
  const valueColor = value === null ? 'muted' : 'foreground';

  return (
    <View>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={valueText}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(true)}
          className="min-h-12 flex-1 flex-row items-center gap-2 active:opacity-70"
        >
          <Text variant="label" className="flex-1">
            {label}
          </Text>
          <Text color={error ? 'danger' : valueColor}>{valueText}</Text>
          {value === null && <Icon name="chevron-right" color="muted" />}
        </Pressable>
        {value !== null && (
          <IconButton
            variant="ghost"
            icon="close-circle"
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
            className="-mr-2.5"
          />
        )}
      </View>
      <FieldMessage error={error} />
      <DateTimePicker
        mode="date"
        label={label}
        value={value ?? today}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
