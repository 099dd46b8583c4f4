import type { TFunction } from 'i18next';

import type { Door } from '@/api/generated';
import type { DoorControl } from '@/features/access/hooks/use-open-door';
import { formatDate, formatSiteTime } from '@/lib/time';

type DoorStatus = { text: string; color: 'muted' | 'info' | 'warning' | 'danger' };
type StatusContext = { today: string; idleText?: string; t: TFunction };

function describeAttempt(control: DoorControl, t: TFunction): DoorStatus | undefined {
  const { phase, failure, remainingSeconds: seconds } = control;
  if (phase === 'opening') {
    return { text: t('access.status.waiting'), color: 'muted' };
  }
  if (seconds > 0) {
    return { text: t('access.status.countdown', { seconds }), color: 'muted' };
  }
  return failure ? { text: failure, color: 'danger' } : undefined;
}

function describeReportedState(door: Door, { today, idleText, t }: StatusContext): DoorStatus {
  if (door.state === 'pending') {
    return { text: t('access.status.pending'), color: 'info' };
  }
  if (door.state !== 'online') {
    return { text: t('access.status.offline'), color: 'warning' };
  }
  const openedAt = door.lastOpening?.at ?? '';
  const isToday = openedAt.startsWith(today);
  const time = openedAt && (isToday ? formatSiteTime(openedAt) : formatDate(openedAt, today, t));

  if (door.lastOpening?.result === 'forced') {
    const closedKey = isToday ? 'forcedToday' : 'forcedEarlier';
    const text = t(`access.status.${door.open ? 'forcedAndOpen' : closedKey}`, { time });
    return { text, color: 'danger' };
  }
  if (door.open) {
    return { text: t('access.status.standingOpen'), color: 'warning' };
  }
  if (door.locked === false) {
    return { text: t('access.status.unlocked'), color: 'muted' };
  }
  const lockedText = time ? t('access.status.lastOpened', { time }) : t('access.status.locked');
  return {
    text: idleText ?? (door.locked ? lockedText : t('access.status.unknown')),
    color: 'muted',
  };
}

/** Describes the user's own attempt while it is current, and otherwise the door's reported state. */
export function describeDoorStatus(
  door: Door,
  control: DoorControl,
  context: StatusContext,
): DoorStatus {
  return describeAttempt(control, context.t) ?? describeReportedState(door, context);
}
