// Creates members and grants through the public API.
import { randomUUID } from 'node:crypto';

import {
  acceptInvitation,
  createCommand,
  createDoorGrant,
  createInvitation,
  type Device,
  type DoorGrant,
  type Site,
  type Zone,
} from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { type Account, createTestAccount } from './test-data';

export type Member = Account & { displayName: string; membershipId: string };

type GrantTerms = Pick<DoorGrant, 'days' | 'from' | 'to' | 'endsNextDay'> &
  Partial<Pick<DoorGrant, 'disarmZoneIds'>>;

export const ALWAYS: GrantTerms = {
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
  terms: GrantTerms = ALWAYS,
): Promise<void> {
  const body = { deviceId: door.id, ...holder, ...terms };
  await createDoorGrant({ client, path: { siteId: door.siteId }, body, throwOnError: true });
}

export async function armZone(client: Client, zone: Zone): Promise<void> {
  const body = {
    id: randomUUID(),
    zoneId: zone.id,
    action: 'mode',
    value: { mode: 'antitheft' },
  } as const;
  await createCommand({ client, body, throwOnError: true });
}

/** Returns a timezone in which the current hour is `hour`. */
export function getTimezoneAtHour(hour: number): string {
  // The sign of an Etc/GMT name is inverted: Etc/GMT+3 is UTC-03:00.
  const hoursBehindUtc = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
