import type { PushEvent } from '@/api/generated';

type PushListener = (push: PushEvent) => void;

const pushListeners = new Set<PushListener>();

/** Calls `listener` for each `push` socket event, until the returned function is called. */
export function subscribeToPushes(listener: PushListener): () => void {
  pushListeners.add(listener);
  return () => void pushListeners.delete(listener);
}

export function emitPush(push: PushEvent): void {
  pushListeners.forEach((listener) => listener(push));
}
