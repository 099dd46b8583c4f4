import { useTranslation } from 'react-i18next';

import type { Door } from '@/api/generated';
import { Text } from '@/components/ui';
import { describeDoorStatus } from '@/features/access/door-status';
import type { DoorControl } from '@/features/access/hooks/use-open-door';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';

type DoorStatusTextProps = {
  door: Door;
  control: DoorControl;
  /** Replaces the status of a door that is online, closed and locked. */
  idleText?: string;
  className?: string;
};

export function DoorStatusText({ door, control, idleText, className }: DoorStatusTextProps) {
  const { t } = useTranslation();
  const { today } = useSiteClock(door.siteId);
  const { text, color } = describeDoorStatus(door, control, { today, idleText, t });
  // A refusal says why the door stayed locked, and `idleText` says when to come back.
  const hasNextAccessLine = Boolean(control.failure && idleText && door.access.nextStart);

  return (
    <>
      <Text
        variant="caption"
        color={color}
        isTabular={control.remainingSeconds > 0}
        className={className}
      >
        {text}
      </Text>
      {hasNextAccessLine && (
        <Text variant="caption" color="muted" className={className}>
          {idleText}
        </Text>
      )}
    </>
  );
}
