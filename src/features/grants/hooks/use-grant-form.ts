import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { setServerErrors } from '@/api/errors';
import type { Door, DoorGrant } from '@/api/generated';
import { showToast, useAppForm } from '@/components/ui';
import { type GrantHolder, pickGrantTerms } from '@/features/grants/grant-terms';
import { useGrantMutations } from '@/features/grants/hooks/use-grants';
import { findPreset, UNLIMITED_TERMS } from '@/features/grants/presets';
import { createGrantSchema, type GrantFormValues } from '@/features/grants/schema';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { useZones } from '@/features/zones/hooks/use-zones';
import { omitDeletedZoneIds } from '@/features/zones/zone-filters';

type GrantFormOptions = {
  siteId: string;
  holder: GrantHolder;
  grant: DoorGrant | undefined;
  doors: readonly Door[];
  onSaved: () => void;
};

function buildDefaultValues({ grant, doors }: GrantFormOptions): GrantFormValues {
  if (grant) {
    return {
      ...pickGrantTerms(grant),
      deviceIds: [grant.deviceId],
      disarmZoneIds: grant.disarmZoneIds,
      preset: findPreset(grant),
    };
  }
  const deviceIds = doors.length === 1 ? doors.map((door) => door.id) : [];
  return { ...UNLIMITED_TERMS, deviceIds, disarmZoneIds: [], preset: 'always' };
}

export function useGrantForm(options: GrantFormOptions) {
  const { siteId, holder, grant, onSaved } = options;
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useSiteClock(siteId);
  const { createGrants, updateGrant } = useGrantMutations(siteId);
  const { data: zones } = useZones(siteId);

  async function saveGrants({ deviceIds, ...values }: GrantFormValues) {
    const disarmZoneIds = omitDeletedZoneIds(values.disarmZoneIds, zones);
    const terms = { ...pickGrantTerms(values), disarmZoneIds };
    if (grant) {
      await updateGrant.mutateAsync({ path: { grantId: grant.id }, body: terms });
      showToast({ title: t('grants.form.updated') });
    } else {
      await createGrants.mutateAsync({
        path: { siteId },
        body: { ...holder, ...terms, deviceIds },
      });
      showToast({ title: t('grants.form.created', { count: deviceIds.length }) });
    }
  }

  return useAppForm({
    defaultValues: buildDefaultValues(options),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createGrantSchema(utcOffsetMinutes, t) },
    onSubmit: async ({ value, formApi }) => {
      try {
        await saveGrants(value);
        onSaved();
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });
}

export type GrantForm = ReturnType<typeof useGrantForm>;
