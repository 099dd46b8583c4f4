import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { ClosedMode, EmptyWindow, Zone } from '@/api/generated';
import { Banner, Button, Card, showToast, Text } from '@/components/ui';
import { WeekStrip } from '@/components/week-strip';
import { CardHeading } from '@/features/occupancy/components/card-heading';
import { useScheduleMutations } from '@/features/schedules/hooks/use-schedules';
import { formatConflict } from '@/features/schedules/schedule-conflict';
import { formatScheduleWindow } from '@/features/schedules/schedule-window';
import { CLOSED_MODES } from '@/features/schedules/schemas';
import { buildPreviewDays } from '@/features/schedules/week-days';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { ModePicker } from '@/features/zones/components/mode-picker';
import { useIsOnline } from '@/lib/connection';

type ScheduleSuggestionCardProps = {
  zone: Zone;
  window: EmptyWindow;
  historyDays: number;
  onApplied: () => void;
};

export function ScheduleSuggestionCard({
  zone,
  window,
  historyDays,
  onApplied,
}: ScheduleSuggestionCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { today, utcOffsetMinutes } = useSiteClock(zone.siteId);
  const { mutate, error, isPending, isSuccess } = useScheduleMutations(zone.siteId).createSchedule;
  const [targetMode, setTargetMode] = useState<ClosedMode>('off');

  function reportSuccess() {
    showToast({ title: t('schedules.form.saved') });
    onApplied();
  }

  function applySchedule() {
    mutate(
      { path: { zoneId: zone.id }, body: { ...window, targetMode } },
      { onSuccess: reportSuccess },
    );
  }

  return (
    <Card className="gap-3">
      <CardHeading
        icon="calendar-clock"
        tone="info"
        title={formatScheduleWindow(window, t)}
        subtitle={t('occupancy.emptyWindow.evidence', { count: historyDays })}
      />
      <WeekStrip
        days={buildPreviewDays(window, targetMode, today)}
        utcOffsetMinutes={utcOffsetMinutes}
      />
      {zone.aircon.count > 0 && (
        <Text variant="caption" color="muted">
          {t('occupancy.emptyWindow.hint')}
        </Text>
      )}
      <ModePicker
        modes={CLOSED_MODES}
        value={targetMode}
        onChange={setTargetMode}
        isDisabled={isPending || isSuccess}
      />
      {error && (
        <Banner
          tone="danger"
          message={formatConflict(error, 'sameZone', t) ?? getErrorMessage(error)}
        />
      )}
      <Button
        size="small"
        label={t('occupancy.emptyWindow.apply', { mode: t(`zones.modes.${targetMode}`) })}
        onPress={applySchedule}
        isLoading={isPending}
        isDisabled={!isOnline || isSuccess}
      />
    </Card>
  );
}
