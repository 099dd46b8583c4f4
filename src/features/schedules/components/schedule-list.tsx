import { useTranslation } from 'react-i18next';

import type { Schedule, Zone } from '@/api/generated';
import { EmptyState, ListGroup, Text, ZoneArtwork } from '@/components/ui';
import { ClosedDaysLink } from '@/features/schedules/components/closed-days-link';
import { ScheduleRow } from '@/features/schedules/components/schedule-row';
import { WeekCard } from '@/features/schedules/components/week-card';
import { useIsOnline } from '@/lib/connection';

type ScheduleListProps = {
  zone: Zone;
  schedules: readonly Schedule[];
  onOpenEditor: (schedule?: Schedule) => void;
};

export function ScheduleList({ zone, schedules, onOpenEditor }: ScheduleListProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (schedules.length === 0) {
    return (
      <>
        <EmptyState
          artwork={<ZoneArtwork kind={zone.artwork} width={220} hasHalo />}
          title={t('schedules.empty.title')}
          message={t('schedules.empty.message')}
          action={{
            label: t('schedules.empty.action'),
            icon: 'plus',
            isDisabled: !isOnline,
            onPress: () => onOpenEditor(),
          }}
        />
        <ClosedDaysLink zone={zone} />
      </>
    );
  }
  return (
    <>
      <WeekCard zone={zone} schedules={schedules} />
      <ListGroup>
        {schedules.map((schedule) => (
          <ScheduleRow
            key={schedule.id}
            zone={zone}
            schedule={schedule}
            onPress={() => onOpenEditor(schedule)}
          />
        ))}
      </ListGroup>
      <ClosedDaysLink zone={zone} />
      <Text variant="caption" color="muted" className="px-4">
        {t('schedules.hint')}
      </Text>
    </>
  );
}
