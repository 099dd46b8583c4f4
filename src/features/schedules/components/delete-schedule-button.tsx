import { useTranslation } from 'react-i18next';

import type { Schedule, Zone } from '@/api/generated';
import { DeleteButton } from '@/features/schedules/components/delete-button';
import { useScheduleSummary } from '@/features/schedules/hooks/use-schedule-summary';
import { useScheduleMutations } from '@/features/schedules/hooks/use-schedules';

type DeleteScheduleButtonProps = { zone: Zone; schedule: Schedule; onDeleted: () => void };

export function DeleteScheduleButton({ zone, schedule, onDeleted }: DeleteScheduleButtonProps) {
  const { t } = useTranslation();
  const summary = useScheduleSummary(zone.siteId, schedule);
  const { deleteSchedule } = useScheduleMutations(zone.siteId);
  const messageKey = zone.calendar.scheduleId === schedule.id ? 'runningMessage' : 'message';

  return (
    <DeleteButton
      title={t('schedules.delete.title')}
      message={t(`schedules.delete.${messageKey}`, { summary, zone: zone.name })}
      confirmLabel={t('schedules.delete.confirm')}
      successTitle={t('schedules.delete.done')}
      mutation={deleteSchedule}
      onConfirm={(options) => deleteSchedule.mutate({ path: { scheduleId: schedule.id } }, options)}
      onDeleted={onDeleted}
    />
  );
}
