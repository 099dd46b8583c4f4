import { type Ref, useImperativeHandle, useLayoutEffect, useState } from 'react';

type Listener = (payload: object) => void;

/** A player without media. Tests drive it with `emit`. */
class FakeVideoPlayer {
  playing = false;
  isFullscreen = false;

  private isMuted = false;
  private readonly subscriptions = new Set<{ eventName: string; listener: Listener }>();

  constructor(readonly source: string) {}

  get muted(): boolean {
    return this.isMuted;
  }

  set muted(muted: boolean) {
    this.isMuted = muted;
    this.emit('mutedChange', { muted });
  }

  play(): void {
    this.playing = true;
  }

  addListener(eventName: string, listener: Listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => void this.subscriptions.delete(subscription) };
  }

  emit(eventName: string, payload: object): void {
    [...this.subscriptions]
      .filter((subscription) => subscription.eventName === eventName)
      .forEach(({ listener }) => listener(payload));
  }
}

const mountedPlayers = new Set<FakeVideoPlayer>();

export function getMountedPlayers(): FakeVideoPlayer[] {
  return [...mountedPlayers];
}

export function useVideoPlayer(source: string, configure: (player: FakeVideoPlayer) => void) {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(source);
    configure(newPlayer);
    return newPlayer;
  });
  useLayoutEffect(() => {
    mountedPlayers.add(player);
    return () => void mountedPlayers.delete(player);
  }, [player]);
  return player;
}

type VideoViewProps = {
  ref: Ref<{ enterFullscreen: () => Promise<void> }>;
  player: FakeVideoPlayer;
  onFullscreenEnter: () => void;
};

export function VideoView({ ref, player, onFullscreenEnter }: VideoViewProps) {
  useImperativeHandle(ref, () => ({
    enterFullscreen: async () => {
      Object.assign(player, { isFullscreen: true });
      onFullscreenEnter();
    },
  }));
  return null;
}
