import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

interface BottomSheetModalProps {
  ref?: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
  onDismiss?: () => void;
}

/**
 * Renders its children between `present()` and `dismiss()`. Without a layout the real modal never
 * finishes closing, and the library's mock is always open.
 */
export function BottomSheetModal({ ref, children, onDismiss }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      if (isPresented) onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}
