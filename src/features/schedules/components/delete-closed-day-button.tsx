import { useTranslation } from 'react-i18next';

import type { ClosedDay } from '@/api/generated';
import { DeleteButton } from '@/features/schedules/components/delete-button';
import { useClosedDayMutations } from '@/features/schedules/hooks/use-closed-days';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { formatDateSpan } from '@/lib/time';

type DeleteClosedDayButtonProps = { siteId: string; closedDay: ClosedDay; onDeleted: () => void };

export function DeleteClosedDayButton({
  siteId,
  closedDay,
  onDeleted,
}: DeleteClosedDayButtonProps) {
  const { t } = useTranslation();
  const { today } = useSiteClock(siteId);
  const { deleteClosedDay } = useClosedDayMutations(siteId);

  return (
    <DeleteButton
      title={t('schedules.closedDays.delete.title', { name: closedDay.name })}
      message={t('schedules.closedDays.delete.message', {
        dates: formatDateSpan(closedDay, today, t),
      })}
      confirmLabel={t('schedules.closedDays.delete.confirm')}
      successTitle={t('schedules.closedDays.delete.done')}
      mutation={deleteClosedDay}
      onConfirm={(options) =>
        deleteClosedDay.mutate({ path: { closedDayId: closedDay.id } }, options)
      }
      onDeleted={onDeleted}
    />
  );
}
