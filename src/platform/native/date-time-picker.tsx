import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useUniwind } from 'uniwind';

import { PickerSheet, useThemeColor } from '@/components/ui';
import { formatSiteTime } from '@/lib/time';
import type { DateTimePickerProps } from '@/platform';

type Mode = DateTimePickerProps['mode'];

// The values are the site's wall clock. In UTC, the phone's timezone cannot shift or skip one.
const TIME_ZONE_NAME = 'UTC';
const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** Like the app, this locale has a 24-hour clock and starts the week on Monday. Plain `en` has neither. */
const ENGLISH_LOCALE = 'en-GB';

function parseValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: Mode, date: Date): string {
  return formatSiteTime(date.toISOString(), VALUE_FORMATS[mode]);
}

function AndroidPicker({ mode, value, onChange, isOpen, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: true,
      onValueChange: (_event, date) => {
        onChange(formatValue(mode, date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [isOpen, mode]);

  return null;
}

function IosPicker({ mode, ...sheetProps }: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const accentColor = useThemeColor('success');
  const { theme } = useUniwind();

  return (
    <PickerSheet {...sheetProps}>
      {(draftValue, setDraftValue) => (
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={parseValue(mode, draftValue)}
          timeZoneName={TIME_ZONE_NAME}
          locale={i18n.language === 'en' ? ENGLISH_LOCALE : i18n.language}
          accentColor={accentColor}
          themeVariant={theme === 'dark' ? 'dark' : 'light'}
          onValueChange={(_event, date) => setDraftValue(formatValue(mode, date))}
        />
      )}
    </PickerSheet>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
