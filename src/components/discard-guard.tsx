import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { useState } from 'react';

import { DiscardSheet } from '@/components/ui';

/** Asks for confirmation before the screen is removed while `form` has unsubmitted changes. */
export function DiscardGuard({ form }: { form: AnyFormApi }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue && !state.isSubmitting);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    // The sheet accepts taps while it animates out, after the screen has been removed.
    if (blockedAction && navigation.isFocused()) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={discardChanges}
    />
  );
}
