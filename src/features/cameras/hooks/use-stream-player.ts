import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';

import { useIsForeground } from '@/platform';

export const STREAM_TIMEOUT_MS = 15_000;
const TIME_UPDATE_INTERVAL_SECONDS = 1;

function configurePlayer(player: VideoPlayer): void {
  player.muted = true;
  // A finite stream restarts instead of freezing on its last frame.
  player.loop = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

function toggleMuted(player: VideoPlayer): void {
  player.muted = !player.muted;
}

type StreamPlayerOptions = { streamUrl: string; isFullscreen: boolean; onFailure: () => void };

/**
 * Plays `streamUrl`, initially muted. Calls `onFailure` on a player error, and when the playback
 * position does not change for `STREAM_TIMEOUT_MS`, because players wait indefinitely for data.
 */
export function useStreamPlayer({ streamUrl, isFullscreen, onFailure }: StreamPlayerOptions) {
  const player = useVideoPlayer(streamUrl, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { muted: isMuted } = useEvent(player, 'mutedChange', { muted: player.muted });
  const positionSeconds = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
  // The system pauses playback in the background, and the user can pause it in full screen.
  const isPlaybackExpected = useIsForeground() && !isFullscreen;
  const isLive = status === 'readyToPlay';

  useEffect(() => {
    if (isPlaybackExpected && isLive) {
      player.play();
    }
  }, [isPlaybackExpected, isLive, player]);

  useEffect(() => {
    if (isPlaybackExpected && status === 'error') {
      onFailure();
    }
  }, [isPlaybackExpected, status, onFailure]);

  useEffect(() => {
    if (!isPlaybackExpected) {
      return undefined;
    }
    const stallTimer = setTimeout(onFailure, STREAM_TIMEOUT_MS);
    return () => clearTimeout(stallTimer);
  }, [isPlaybackExpected, positionSeconds, onFailure]);

  return { player, isLive, isMuted, toggleMuted: () => toggleMuted(player) };
}
