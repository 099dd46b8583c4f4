import { useUniwind } from 'uniwind';

import { PickerSheet, useThemeColor } from '@/components/ui';
import type { DateTimePickerProps } from '@/platform';

const INPUT_STYLE = { font: '24px Inter-SemiBold', padding: 16, border: 0, borderRadius: 16 };

/** Stands in for the native pickers with the browser's date and time inputs. */
export function BrowserDateTimePicker({ mode, ...sheetProps }: DateTimePickerProps) {
  const themeStyle = {
    color: useThemeColor('foreground'),
    background: useThemeColor('fill'),
    colorScheme: useUniwind().theme,
  };

  return (
    <PickerSheet {...sheetProps}>
      {(draftValue, setDraftValue) => (
        <input
          type={mode}
          aria-label={`${sheetProps.label} picker`}
          defaultValue={draftValue}
          // An incomplete input has an empty value.
          onChange={({ target }) => setDraftValue(target.value || draftValue)}
          style={{ ...INPUT_STYLE, ...themeStyle }}
        />
      )}
    </PickerSheet>
  );
}
