import { type ReactNode, useState } from 'react';

import { Icon, ListRow, type Option, OptionSheet, Text } from '@/components/ui';

type PreferenceRowProps<Value extends string> = {
  leading: ReactNode;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows the selected option and opens a sheet of `options`. */
export function PreferenceRow<Value extends string>({
  leading,
  ...sheetProps
}: PreferenceRowProps<Value>) {
  const { title, options, value } = sheetProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={leading}
        title={title}
        trailing={
          <>
            <Text color="muted" className="-mr-2">
              {options.find((option) => option.value === value)?.label}
            </Text>
            <Icon name="chevron-right" color="muted" />
          </>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
