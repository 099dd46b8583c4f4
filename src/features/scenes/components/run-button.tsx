import { useTranslation } from 'react-i18next';

import { isCommandSettled } from '@/api/cache';
import type { Command, Scene } from '@/api/generated';
import { Button } from '@/components/ui';
import { useCommand } from '@/features/commands/hooks/use-command';
import { getRunProgress } from '@/features/scenes/scene-runs';
import { useChangeAnnouncement } from '@/lib/announcements';
import { useIsOnline } from '@/lib/connection';
import { useNowSelector } from '@/lib/time';

const CONFIRMATION_DURATION_MS = 3000;

function isRecentlyDone(run: Command | undefined, now: number): boolean {
  if (run?.status !== 'done' || !run.ackAt) {
    return false;
  }
  // The absolute value bounds the confirmation on a phone whose clock is behind the server's.
  return Math.abs(now - Date.parse(run.ackAt)) < CONFIRMATION_DURATION_MS;
}

type RunButtonProps = { scene: Scene; latestRun: Command | undefined };

/** Runs `scene`, and shows the progress of `latestRun` whoever started it. */
export function RunButton({ scene, latestRun }: RunButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sendCommand, isPending, isDisabled } = useCommand();
  const isConfirmed = useNowSelector((now) => Number(isRecentlyDone(latestRun, now))) === 1;
  const isRunning = isOnline && latestRun !== undefined && !isCommandSettled(latestRun);
  useChangeAnnouncement(isConfirmed ? t('scenes.card.doneLabel', { name: scene.name }) : undefined);

  if (isRunning || isPending) {
    const progress = isRunning
      ? getRunProgress(latestRun)
      : { doneCount: 0, count: scene.actions.length };
    return (
      <Button
        variant="secondary"
        size="small"
        label={t('scenes.card.progress', progress)}
        aria-label={t('scenes.card.progressLabel', { name: scene.name, ...progress })}
        isLoading
        className="px-2"
      />
    );
  }
  return (
    <Button
      variant={isConfirmed ? 'primary' : 'secondary'}
      size="small"
      icon={isConfirmed ? 'check' : 'play'}
      label={t(isConfirmed ? 'common.done' : 'scenes.card.run')}
      aria-label={t('scenes.card.runLabel', { name: scene.name })}
      isDisabled={isDisabled}
      onPress={() => sendCommand({ action: 'scene', value: { sceneId: scene.id } })}
    />
  );
}
