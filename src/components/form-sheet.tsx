import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { type ComponentProps, type ComponentType, type PropsWithChildren, useEffect } from 'react';

import { FormErrorBanner } from '@/components/form-error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { type Button, Sheet } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';

type SubmitButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'isDisabled'>;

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
  isOpen: boolean;
  onClose: () => void;
}>;

/** A sheet that resets `form` on opening, guards its changes and disables submission offline. */
export function FormSheet({
  form,
  submitLabel,
  submitVariant,
  children,
  ...sheetProps
}: FormSheetProps) {
  const isOnline = useIsOnline();
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);

  useEffect(() => {
    if (sheetProps.isOpen) {
      form.reset();
    }
  }, [form, sheetProps.isOpen]);

  const footer = (
    <form.AppForm>
      {isOnline ? <FormErrorBanner form={form} /> : <OfflineBanner />}
      <form.SubmitButton label={submitLabel} variant={submitVariant} isDisabled={!isOnline} />
    </form.AppForm>
  );

  return (
    <Sheet {...sheetProps} isDirty={isDirty} footer={footer}>
      {children}
    </Sheet>
  );
}
