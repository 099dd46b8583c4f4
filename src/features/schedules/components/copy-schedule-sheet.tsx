import { type AnyFormApi, revalidateLogic, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Schedule, ScheduleCopyInput, Zone } from '@/api/generated';
import { FormSheet } from '@/components/form-sheet';
import { getErrorText, showToast, useAppForm } from '@/components/ui';
import { ZonesField } from '@/features/schedules/components/zones-field';
import { useScheduleSummary } from '@/features/schedules/hooks/use-schedule-summary';
import { useScheduleMutations } from '@/features/schedules/hooks/use-schedules';
import { formatConflict } from '@/features/schedules/schedule-conflict';
import { createCopySchema } from '@/features/schedules/schemas';

const DEFAULT_VALUES: ScheduleCopyInput = { zoneIds: [] };

type CopyScheduleSheetProps = {
  siteId: string;
  schedule: Schedule;
  zones: readonly Zone[];
  isOpen: boolean;
  onClose: () => void;
};

export function CopyScheduleSheet({
  siteId,
  schedule,
  zones,
  isOpen,
  onClose,
}: CopyScheduleSheetProps) {
  const { t } = useTranslation();
  const summary = useScheduleSummary(siteId, schedule);
  const { copySchedule } = useScheduleMutations(siteId);

  async function submitCopy(body: ScheduleCopyInput, formApi: AnyFormApi) {
    try {
      await copySchedule.mutateAsync({ path: { scheduleId: schedule.id }, body });
      showToast({ title: t('schedules.copy.done', { count: body.zoneIds.length }) });
      onClose();
    } catch (error) {
      const message = formatConflict(error, 'otherZone', t) ?? getErrorMessage(error);
      formApi.setErrorMap({ onServer: { fields: {}, form: message } });
    }
  }

  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createCopySchema(t) },
    onSubmit: ({ value, formApi }) => submitCopy(value, formApi),
  });
  const zoneCount = useStore(form.store, (state) => state.values.zoneIds.length);

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={t('schedules.copy.title')}
      subtitle={summary}
      submitLabel={t('schedules.copy.submit', { count: zoneCount })}
    >
      <form.Field name="zoneIds">
        {({ state, handleChange }) => (
          <ZonesField
            zones={zones}
            values={state.value}
            onChange={handleChange}
            error={getErrorText(state.meta)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
