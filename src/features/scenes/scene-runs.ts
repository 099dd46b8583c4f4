import type { TFunction } from 'i18next';

import { isCommandSettled } from '@/api/cache';
import type { Command } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';
import { addDays, formatDate, formatSiteTime } from '@/lib/time';

type RunOutcome = 'running' | 'done' | 'partial' | 'failed';

export const OUTCOME_ICONS: Record<RunOutcome, { icon: IconName; tone: Tone }> = {
  running: { icon: 'progress-clock', tone: 'neutral' },
  done: { icon: 'check', tone: 'success' },
  partial: { icon: 'alert-outline', tone: 'warning' },
  failed: { icon: 'close', tone: 'danger' },
};

export function getRunProgress({ results }: Command): { doneCount: number; count: number } {
  return {
    doneCount: results.filter(({ status }) => status === 'done').length,
    count: results.length,
  };
}

export function getRunOutcome(run: Command): RunOutcome {
  if (!isCommandSettled(run)) {
    return 'running';
  }
  if (run.status === 'done') {
    return 'done';
  }
  return getRunProgress(run).doneCount > 0 ? 'partial' : 'failed';
}

function formatRunTime({ createdAt }: Command, today: string, t: TFunction): string {
  if (createdAt.startsWith(today)) {
    return formatSiteTime(createdAt);
  }
  return createdAt.startsWith(addDays(today, -1))
    ? t('time.yesterday')
    : formatDate(createdAt, today, t);
}

/** Returns, for example, "Yesterday · 38 of 40 responded". `today` is the site's date. */
export function describeRun(run: Command, today: string, t: TFunction): string {
  const outcome = t(`scenes.runs.${getRunOutcome(run)}`, getRunProgress(run));
  return `${formatRunTime(run, today, t)} · ${outcome}`;
}
