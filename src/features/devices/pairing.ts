import type { Device } from '@/api/generated';

const PAIRING_TIMEOUT_MS = 5 * 60_000;

/** Returns the progress of a pending `device` at the time `now`. */
export function getPairingStatus(device: Device, now: number): 'active' | 'timedOut' {
  return now - Date.parse(device.stateChangedAt) < PAIRING_TIMEOUT_MS ? 'active' : 'timedOut';
}
