import { revalidateLogic } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { storeSite } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import type { EnergyPolicy, MeterUse } from '@/api/generated';
import { updateSiteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { showToast, useAppForm } from '@/components/ui';
import { buildPolicyValues, createPolicySchema } from '@/features/energy-policy/policy-form';

export type PolicyFormOptions = {
  siteId: string;
  policy: EnergyPolicy;
  meters: MeterUse[];
  onSaved: () => void;
};

export function usePolicyForm({ siteId, policy, meters, onSaved }: PolicyFormOptions) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [{ currencyCode }] = useLocales();
  const updateSite = useMutation({
    ...updateSiteMutation(),
    onSuccess: (site) => {
      storeSite(queryClient, site);
      showToast({ title: t('energyPolicy.saved'), tone: 'success' });
    },
  });
  const schema = createPolicySchema(meters, t);

  return useAppForm({
    defaultValues: buildPolicyValues(policy, currencyCode ?? ''),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        const request = { path: { siteId }, body: schema.parse(value) };
        await updateSite.mutateAsync(request, { onSuccess: () => onSaved() });
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });
}
