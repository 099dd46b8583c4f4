import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Scene, Schedule, Zone } from '@/api/generated';
import { type IconName, IconTile, showToast, Switch, Text, type Tone } from '@/components/ui';
import { useScenes } from '@/features/scenes/hooks/use-scenes';
import { SCENE_ICONS } from '@/features/scenes/scene-icons';
import { useScheduleSummary } from '@/features/schedules/hooks/use-schedule-summary';
import { useScheduleMutations } from '@/features/schedules/hooks/use-schedules';
import { formatConflict } from '@/features/schedules/schedule-conflict';
import { findScheduleScene, formatTarget } from '@/features/schedules/schedule-target';
import { getScheduleWindow } from '@/features/schedules/schedule-window';
import { MODE_APPEARANCES } from '@/features/zones/zone-modes';
import { useIsOnline } from '@/lib/connection';
import { playErrorHaptic } from '@/lib/haptics';
import { formatDays, formatTimeRange } from '@/lib/time-window';

function getAppearance({ targetMode }: Schedule, scene?: Scene): { icon: IconName; tone: Tone } {
  if (targetMode) {
    return MODE_APPEARANCES[targetMode];
  }
  return scene ? SCENE_ICONS[scene.icon] : { icon: 'palette-outline', tone: 'neutral' };
}

function EnabledSwitch({ siteId, schedule }: { siteId: string; schedule: Schedule }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const label = useScheduleSummary(siteId, schedule);
  const { isPending, variables, mutateAsync } = useScheduleMutations(siteId).updateSchedule;
  const pendingValue = isPending ? variables.body?.enabled : undefined;

  function setEnabled(enabled: boolean) {
    function showError(error: unknown) {
      playErrorHaptic();
      showToast({
        tone: 'danger',
        title: t(enabled ? 'schedules.enableFailed' : 'schedules.disableFailed'),
        message: formatConflict(error, 'sameZone', t) ?? getErrorMessage(error),
      });
    }

    // Unlike `onError`, the rejection also arrives after the screen has closed.
    mutateAsync({ path: { scheduleId: schedule.id }, body: { enabled } }).catch(showError);
  }

  return (
    <Switch
      label={label}
      isOn={pendingValue ?? schedule.enabled}
      onChange={setEnabled}
      isDisabled={!isOnline || isPending}
    />
  );
}

type ScheduleRowProps = { zone: Zone; schedule: Schedule; onPress: () => void };

export function ScheduleRow({ zone, schedule, onPress }: ScheduleRowProps) {
  const { t } = useTranslation();
  const scene = findScheduleScene(schedule, useScenes(zone.siteId).data ?? []);
  const target = formatTarget(schedule.targetMode, scene?.name, t);
  const { icon, tone } = getAppearance(schedule, scene);
  const isRunning = schedule.enabled && zone.calendar.scheduleId === schedule.id;

  // The switch is a sibling of the button, because a screen reader cannot focus nested controls.
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-3 active:opacity-70"
      >
        <IconTile icon={icon} tone={schedule.enabled ? tone : 'neutral'} />
        <View className="flex-1">
          <Text variant="label" color={schedule.enabled ? 'foreground' : 'muted'}>
            {formatTimeRange(getScheduleWindow(schedule), t)}
          </Text>
          <Text variant="caption" color="muted">
            {`${target} · ${formatDays(schedule.days, t)}`}
          </Text>
          {isRunning && (
            <Text variant="captionStrong" color="success">
              {t('schedules.runningNow')}
            </Text>
          )}
        </View>
      </Pressable>
      <EnabledSwitch siteId={zone.siteId} schedule={schedule} />
    </View>
  );
}
