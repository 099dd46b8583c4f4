// Creates members and grants through the public API.
import {
  acceptInvitation,
  createDoorGrant,
  createInvitation,
  type Device,
  type DoorGrant,
  type Site,
} from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { type Account, createTestAccount } from './test-data';

export type Member = Account & { displayName: string; membershipId: string };

type TimeWindow = Pick<DoorGrant, 'days' | 'from' | 'to' | 'endsNextDay'>;

export const ALWAYS: TimeWindow = {
  days: [0, 1, 2, 3, 4, 5, 6],
  from: '00:00',
  to: '00:00',
  endsNextDay: true,
};

export async function addMember(
  client: Client,
  site: Site,
  role: 'manager' | 'occupant',
): Promise<Member> {
  const displayName = 'Rosa Santos';
  const account = await createTestAccount(displayName);
  const { data: invitation } = await createInvitation({
    client,
    path: { siteId: site.id },
    body: { email: account.email, role },
    throwOnError: true,
  });
  const body = { inviteCode: invitation.inviteCode ?? '' };
  await acceptInvitation({ client: account.client, body, throwOnError: true });
  return { ...account, displayName, membershipId: invitation.id };
}

export async function grantDoor(
  client: Client,
  door: Device,
  holder: { membershipId: string } | { groupId: string },
  timeWindow: TimeWindow = ALWAYS,
): Promise<void> {
  const body = { deviceId: door.id, ...holder, ...timeWindow };
  await createDoorGrant({ client, path: { siteId: door.siteId }, body, throwOnError: true });
}

/** Returns a timezone in which the current hour is `hour`. */
export function getTimezoneAtHour(hour: number): string {
  // The sign of an Etc/GMT name is inverted: Etc/GMT+3 is UTC-03:00.
  const hoursBehindUtc = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
