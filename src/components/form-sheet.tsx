import { type AnyFormApi, useStore } from '@tanstack/react-form';
import {
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
} from 'react';
import { View } from 'react-native';

import { FormErrorBanner } from '@/components/form-error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { type Button, Sheet } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

type SubmitButtonProps = Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'isDisabled' | 'className'
>;

type FormSheetProps = PropsWithChildren<{
  /** The result of `useAppForm`. */
  form: Pick<AnyFormApi, 'store' | 'reset'> & {
    AppForm: ComponentType<PropsWithChildren>;
    SubmitButton: ComponentType<SubmitButtonProps>;
  };
  title: string;
  subtitle?: string;
  submitLabel: string;
  submitVariant?: SubmitButtonProps['variant'];
  /** A button to the left of the submit button. */
  footerAction?: ReactNode;
  isOpen: boolean;
  /** Hides an open sheet without resetting `form`, while another screen covers its own. */
  isHidden?: boolean;
  onClose: () => void;
}>;

/** A sheet that resets `form` on opening, guards its changes and disables submission offline. */
export function FormSheet({
  form,
  submitLabel,
  submitVariant,
  footerAction,
  isOpen,
  isHidden = false,
  children,
  ...sheetProps
}: FormSheetProps) {
  const isOnline = useIsOnline();
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);

  useEffect(() => {
    if (isOpen) {
      form.reset();
    }
  }, [form, isOpen]);

  const footer = (
    <form.AppForm>
      {isOnline ? <FormErrorBanner form={form} /> : <OfflineBanner />}
      <View className="flex-row gap-3">
        {footerAction}
        <form.SubmitButton
          label={submitLabel}
          variant={submitVariant}
          isDisabled={!isOnline}
          className="flex-1"
        />
      </View>
    </form.AppForm>
  );

  return (
    <Sheet {...sheetProps} isOpen={isOpen && !isHidden} isDirty={isDirty} footer={footer}>
      {children}
    </Sheet>
  );
}
