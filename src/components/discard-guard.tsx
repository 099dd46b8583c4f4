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

  return (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
