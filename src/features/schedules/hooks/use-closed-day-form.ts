import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { setServerErrors } from '@/api/errors';
import type { ClosedDay, ClosedDayInput, Zone } from '@/api/generated';
import { showToast, useAppForm } from '@/components/ui';
import { useClosedDayMutations } from '@/features/schedules/hooks/use-closed-days';
import { createClosedDaySchema } from '@/features/schedules/schemas';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { omitDeletedZoneIds } from '@/features/zones/zone-filters';
import { addDays } from '@/lib/time';

type ClosedDayFormOptions = {
  siteId: string;
  closedDay: ClosedDay | undefined;
  zones: readonly Zone[];
  onSaved: () => void;
};

export function useClosedDayForm({ siteId, closedDay, zones, onSaved }: ClosedDayFormOptions) {
  const { t } = useTranslation();
  const { today } = useSiteClock(siteId);
  const { createClosedDay, updateClosedDay } = useClosedDayMutations(siteId);
  const schema = createClosedDaySchema(today, t);
  // A default of today would switch every zone off if saved unchanged.
  const tomorrow = addDays(today, 1);
  const defaultValues: ClosedDayInput = closedDay ?? {
    name: '',
    firstDate: tomorrow,
    lastDate: tomorrow,
    mode: 'off',
    zoneIds: zones.map((zone) => zone.id),
  };

  function saveClosedDay(body: ClosedDayInput) {
    return closedDay
      ? updateClosedDay.mutateAsync({ path: { closedDayId: closedDay.id }, body })
      : createClosedDay.mutateAsync({ path: { siteId }, body });
  }

  return useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      // A cached closed day can still list a zone that was deleted since.
      const zoneIds = omitDeletedZoneIds(value.zoneIds, zones);
      try {
        await saveClosedDay({ ...schema.parse(value), zoneIds });
        showToast({ title: t('schedules.closedDays.form.saved') });
        onSaved();
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });
}

export type ClosedDayForm = ReturnType<typeof useClosedDayForm>;
