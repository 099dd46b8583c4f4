import { type AnyFormApi, useStore } from '@tanstack/react-form';

import { Banner } from '@/components/ui';

/** Shows the error from `setServerErrors` that belongs to no field. */
export function FormErrorBanner({ form }: { form: Pick<AnyFormApi, 'store'> }) {
  const message: unknown = useStore(form.store, (state) => state.errorMap.onServer);
  return typeof message === 'string' ? <Banner tone="danger" message={message} /> : null;
}
