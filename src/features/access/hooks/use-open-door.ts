import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Command, type Door, openDoor } from '@/api/generated';
import { describeUnlockFailure } from '@/features/access/unlock-failure';
import { useTrackedCommand } from '@/features/commands/hooks/use-tracked-command';
import { announceMessage } from '@/lib/announcements';
import { useNowSelector } from '@/lib/time';

const SECOND_MS = 1000;
const FAILURE_DISPLAY_SECONDS = 15;

export type DoorControl = {
  phase: 'idle' | 'opening' | 'unlocked';
  /** Seconds until the door relocks, or 0 unless this control unlocked it. */
  remainingSeconds: number;
  /** Why the last attempt failed, for `FAILURE_DISPLAY_SECONDS` after it. */
  failure: string | undefined;
  isDisabled: boolean;
  openDoor: () => void;
};

type Outcome = { startTime: number; durationSeconds: number; failure?: string };

async function postUnlock(doorId: string, commandId: string): Promise<Command> {
  const { data } = await openDoor({ path: { doorId }, body: { commandId }, throwOnError: true });
  return data;
}

function getRemainingSeconds({ startTime, durationSeconds }: Outcome, now: number): number {
  // `now` is the last tick of a shared interval, so it can precede `startTime`.
  const elapsedSeconds = Math.max(0, Math.round((now - startTime) / SECOND_MS));
  return Math.max(0, durationSeconds - elapsedSeconds);
}

/** Unlocks `door`. The phase is `unlocked` only after the gateway confirms or reports it. */
export function useOpenDoor(door: Door): DoorControl {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const outcomeSeconds = useNowSelector((now) => (outcome ? getRemainingSeconds(outcome, now) : 0));
  const { sendCommand, isPending, isDisabled } = useTrackedCommand(postUnlock, (command, error) => {
    const startTime = Date.now();
    if (command?.status === 'done') {
      setOutcome({ startTime, durationSeconds: command.value.unlockSeconds ?? door.unlockSeconds });
      announceMessage(t('access.buttonLabel.unlocked', { name: door.name }));
    } else {
      const failure = describeUnlockFailure(command, error, t);
      setOutcome({ startTime, durationSeconds: FAILURE_DISPLAY_SECONDS, failure });
    }
  });

  // A reported relock ends the countdown, and a reported unlock replaces a failure.
  const isReportedUnlocked = door.state === 'online' && door.locked === false;
  const [wasReportedUnlocked, setWasReportedUnlocked] = useState(isReportedUnlocked);
  if (wasReportedUnlocked !== isReportedUnlocked) {
    setWasReportedUnlocked(isReportedUnlocked);
    if (!isReportedUnlocked || outcome?.failure) {
      setOutcome(null);
    }
  }

  const remainingSeconds = outcome?.failure ? 0 : outcomeSeconds;
  const settledPhase = isReportedUnlocked || remainingSeconds > 0 ? 'unlocked' : 'idle';
  return {
    phase: isPending ? 'opening' : settledPhase,
    remainingSeconds,
    failure: outcomeSeconds > 0 ? outcome?.failure : undefined,
    isDisabled: isDisabled || door.state !== 'online',
    openDoor: () => {
      setOutcome(null);
      sendCommand(door.id);
    },
  };
}
