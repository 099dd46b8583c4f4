import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';
import { useState, useSyncExternalStore } from 'react';

dayjs.extend(utc);

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Formats the wall-clock part of an ISO 8601 `timestamp`, independently of the phone's timezone. */
export function formatSiteTime(timestamp: string, template = 'HH:mm'): string {
  return dayjs.utc(timestamp.slice(0, WALL_CLOCK_LENGTH)).format(template);
}

function formatDuration(durationMs: number, t: TFunction): string {
  if (durationMs < MINUTE_MS) {
    return t('time.seconds', { seconds: Math.max(0, Math.floor(durationMs / SECOND_MS)) });
  }
  if (durationMs >= DAY_MS) {
    return t('time.days', { count: Math.floor(durationMs / DAY_MS) });
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return t('time.minutes', { minutes });
  }
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursAndMinutes', { hours, minutes });
}

/** Formats the duration from `timestamp` to `now` (epoch milliseconds), rounded down. */
export function formatElapsedTime(timestamp: string, now: number, t: TFunction): string {
  return formatDuration(now - Date.parse(timestamp), t);
}

/** Formats the duration from `now` (epoch milliseconds) to `timestamp`, rounded to its unit. */
export function formatRemainingTime(timestamp: string, now: number, t: TFunction): string {
  const remainingMs = Date.parse(timestamp) - now;
  const unitMs = remainingMs < MINUTE_MS ? SECOND_MS : MINUTE_MS;
  return formatDuration(Math.round(remainingMs / unitMs) * unitMs, t);
}

const tickListeners = new Set<() => void>();
let tickInterval: ReturnType<typeof setInterval> | undefined;
let lastTickTime: number | undefined;

function emitTick(): void {
  lastTickTime = Date.now();
  tickListeners.forEach((listener) => listener());
}

function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0) {
    tickInterval = setInterval(emitTick, SECOND_MS);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickInterval);
      lastTickTime = undefined;
    }
  };
}

/**
 * Returns the primitive that `select` derives from the current time in epoch milliseconds, and
 * re-renders only when it changes. All callers share one 1-second interval.
 */
export function useNowSelector<Value extends string | number>(
  select: (now: number) => Value,
): Value {
  const [mountTime] = useState(Date.now);
  return useSyncExternalStore(subscribeToTicks, () => select(lastTickTime ?? mountTime));
}

/** Returns the current time in epoch milliseconds, and re-renders every second. */
export function useNow(): number {
  return useNowSelector((now) => now);
}
