import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { Sheet } from './sheet';
import type { SheetVisibilityProps } from './sheet-modal';

type PickerSheetProps = SheetVisibilityProps & {
  label: string;
  value: string;
  onChange: (value: string) => void;
  children: (draftValue: string, setDraftValue: (value: string) => void) => ReactNode;
};

/** Hosts an inline picker. Its draft value reaches `onChange` only when the user confirms. */
export function PickerSheet({
  isOpen,
  onClose,
  label,
  value,
  onChange,
  children,
}: PickerSheetProps) {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState<string>();

  function closeSheet() {
    setDraftValue(undefined);
    onClose();
  }

  function confirmValue() {
    onChange(draftValue ?? value);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={label}
      footer={<Button label={t('common.done')} onPress={confirmValue} />}
    >
      <View className="items-center">{children(draftValue ?? value, setDraftValue)}</View>
    </Sheet>
  );
}
