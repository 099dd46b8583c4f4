import type { TFunction } from 'i18next';

import type { Alert, AlertKind } from '@/api/generated';
import { formatDate, formatElapsedTime, formatSiteTime } from '@/lib/time';

export type AlertEvent = {
  type: 'raised' | 'repeated' | 'acked' | 'cleared';
  text: string;
  at: string;
};

/** Distinguishes an offline gateway from an offline device. */
function getTextKey(alert: Alert): AlertKind | 'gateway_offline' {
  return alert.kind === 'offline' && alert.deviceId === null ? 'gateway_offline' : alert.kind;
}

/** Adds `zoneName` to a device's name, which is often generic. A door's name is its location. */
function formatSourceName(alert: Alert, zoneName: string | undefined, t: TFunction): string {
  const { kind, deviceId, sourceName } = alert;
  return zoneName && deviceId && kind !== 'door_forced' && !sourceName.includes(zoneName)
    ? t('alerts.deviceInZone', { deviceName: sourceName, zoneName })
    : sourceName;
}

export function formatAlertTitle(alert: Alert, zoneName: string | undefined, t: TFunction): string {
  const name = formatSourceName(alert, zoneName, t);
  const group = alert.state === 'cleared' ? 'clearedTitles' : 'titles';
  return t(`alerts.${group}.${alert.kind}`, { name, value: alert.value });
}

export function formatAlertDescription(alert: Alert, t: TFunction): string {
  return t(`alerts.descriptions.${getTextKey(alert)}`, { count: alert.count, value: alert.value });
}

export function formatAlertAdvice(alert: Alert, t: TFunction): string {
  return t(`alerts.advice.${getTextKey(alert)}`);
}

/** Returns "06:41" for a `timestamp` on `today`, and otherwise "3 Jan 06:41". */
export function formatEventTime(timestamp: string, today: string, t: TFunction): string {
  const time = formatSiteTime(timestamp);
  return timestamp.startsWith(today)
    ? time
    : t('time.dayAndTime', { day: formatDate(timestamp, today, t), time });
}

function formatAcknowledgement({ ackByName }: Alert, t: TFunction): string {
  return ackByName ? t('alerts.acknowledgedBy', { name: ackByName }) : t('alerts.states.acked');
}

function formatRecovery(alert: Alert, clearedAt: string, t: TFunction): string {
  const duration = formatElapsedTime(alert.at, Date.parse(clearedAt), t);
  return t(`alerts.recoveries.${alert.kind}`, { duration });
}

/** Returns when `alert` entered its current state. */
export function getStateTimestamp(alert: Alert): string {
  return alert.clearedAt ?? alert.ackAt ?? alert.at;
}

/** Returns how and when an alert that is no longer open was cleared or acknowledged. */
export function formatAlertOutcome(alert: Alert, today: string, t: TFunction): string {
  const { clearedAt } = alert;
  return t('alerts.eventAndTime', {
    event: clearedAt ? formatRecovery(alert, clearedAt, t) : formatAcknowledgement(alert, t),
    time: formatEventTime(getStateTimestamp(alert), today, t),
  });
}

/** Returns the history of `alert`, oldest first. */
export function listAlertEvents(alert: Alert, t: TFunction): AlertEvent[] {
  const { kind, at, lastAt, ackAt, clearedAt } = alert;
  const raisedKey = getTextKey(alert) === 'gateway_offline' ? 'contactLost' : 'raised';
  const events: AlertEvent[] = [{ type: 'raised', text: t(`alerts.detail.${raisedKey}`), at }];
  if (alert.count > 1) {
    const text = t(`alerts.detail.${kind === 'intrusion' ? 'lastMovement' : 'lastReport'}`);
    events.push({ type: 'repeated', text, at: lastAt });
  }
  if (ackAt) {
    events.push({ type: 'acked', text: formatAcknowledgement(alert, t), at: ackAt });
  }
  if (clearedAt) {
    events.push({ type: 'cleared', text: formatRecovery(alert, clearedAt, t), at: clearedAt });
  }
  return events.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}
