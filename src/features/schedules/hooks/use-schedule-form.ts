import { type AnyFormApi, revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { setServerErrors } from '@/api/errors';
import type { Schedule, ScheduleInput, Zone } from '@/api/generated';
import { showToast, useAppForm } from '@/components/ui';
import { useScheduleMutations } from '@/features/schedules/hooks/use-schedules';
import { formatConflict } from '@/features/schedules/schedule-conflict';
import { getScheduleWindow } from '@/features/schedules/schedule-window';
import { createScheduleSchema, type ScheduleFormValues } from '@/features/schedules/schemas';
import { MONDAY_TO_FRIDAY, OFFICE_HOURS } from '@/lib/time-window';

const DEFAULT_WINDOW = { ...OFFICE_HOURS, days: MONDAY_TO_FRIDAY };

function buildDefaultValues(schedule: Schedule | undefined): ScheduleFormValues {
  return {
    ...(schedule ? getScheduleWindow(schedule) : DEFAULT_WINDOW),
    targetType: schedule?.sceneId ? 'scene' : 'mode',
    targetMode: schedule?.targetMode ?? 'auto',
    sceneId: schedule?.sceneId ?? '',
    enabled: schedule?.enabled ?? true,
  };
}

function buildRequestBody({ from, to, targetType, ...values }: ScheduleFormValues): ScheduleInput {
  const unusedTarget = targetType === 'mode' ? { sceneId: null } : { targetMode: null };
  return { ...values, ...unusedTarget, start: from, end: to };
}

export function useScheduleForm(zone: Zone, schedule: Schedule | undefined, onSaved: () => void) {
  const { t } = useTranslation();
  const { createSchedule, updateSchedule } = useScheduleMutations(zone.siteId);

  function saveSchedule(body: ScheduleInput) {
    return schedule
      ? updateSchedule.mutateAsync({ path: { scheduleId: schedule.id }, body })
      : createSchedule.mutateAsync({ path: { zoneId: zone.id }, body });
  }

  function showSaveError(form: AnyFormApi, error: unknown) {
    const message = formatConflict(error, 'sameZone', t);
    if (message) {
      form.setErrorMap({ onServer: { fields: { to: { message } } } });
    } else {
      setServerErrors(form, error);
    }
  }

  return useAppForm({
    defaultValues: buildDefaultValues(schedule),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createScheduleSchema(t) },
    onSubmit: async ({ value, formApi }) => {
      try {
        await saveSchedule(buildRequestBody(value));
        showToast({ title: t('schedules.form.saved') });
        onSaved();
      } catch (error) {
        showSaveError(formApi, error);
      }
    },
  });
}

export type ScheduleForm = ReturnType<typeof useScheduleForm>;
