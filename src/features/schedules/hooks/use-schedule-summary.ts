import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/api/generated';
import { useScenes } from '@/features/scenes/hooks/use-scenes';
import { formatScheduleTarget } from '@/features/schedules/schedule-target';
import { formatScheduleWindow } from '@/features/schedules/schedule-window';

/** Returns, for example, "Stealth, Mon–Fri 19:00 – 22:00". */
export function useScheduleSummary(siteId: string, schedule: Schedule): string {
  const { t } = useTranslation();
  const scenes = useScenes(siteId).data ?? [];

  return t('schedules.summary', {
    target: formatScheduleTarget(schedule, scenes, t),
    window: formatScheduleWindow(schedule, t),
  });
}
