// Creates a test's starting state through the public API.
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import {
  addDevice,
  addGateway,
  createSite,
  createZone,
  type Device,
  type Gateway,
  listDevices,
  listGateways,
  signUp,
  type Site,
  type Zone,
} from '@/api/generated';
import { type Client, createClient } from '@/api/generated/client';

import { API_URL } from './environment';
import { createSimulatedGateway, type SimulatedDevice } from './simulator';

export type Account = {
  email: string;
  password: string;
  /** Authenticated with its own token, so it outlives a sign-out in the app. */
  client: Client;
};

export type TestGateway = Gateway & { simulatedDevices: SimulatedDevice[] };

export async function createTestAccount(displayName?: string): Promise<Account> {
  const client = createClient({ baseURL: API_URL, proxy: false });
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { data: session } = await signUp({
    client,
    body: { ...credentials, displayName },
    throwOnError: true,
  });
  client.setConfig({ headers: { Authorization: `Bearer ${session.token}` } });
  return { ...credentials, client };
}

export async function createTestSite(client: Client, timezone: string): Promise<Site> {
  const body = { name: 'Harbour Office', type: 'office', timezone } as const;
  return (await createSite({ client, body, throwOnError: true })).data;
}

export async function createTestZone(client: Client, site: Site, name = 'Studio'): Promise<Zone> {
  const path = { siteId: site.id };
  return (await createZone({ client, path, body: { name }, throwOnError: true })).data;
}

export async function addOnlineGateway(client: Client, site: Site): Promise<TestGateway> {
  const { serial, devices } = await createSimulatedGateway([
    'light',
    'pir',
    'aircon',
    'door',
    'meter',
  ]);
  const path = { siteId: site.id };
  const { data: gateway } = await addGateway({
    client,
    path,
    body: { serial },
    throwOnError: true,
  });
  await expect
    .poll(async () => (await listGateways({ client, path })).data)
    .toContainEqual(expect.objectContaining({ id: gateway.id, status: 'online' }));
  return { ...gateway, simulatedDevices: devices };
}

export function getDeviceSerial(gateway: TestGateway, type: Device['type']): string {
  const device = gateway.simulatedDevices.find((candidate) => candidate.type === type);
  if (!device) throw new Error(`Gateway ${gateway.serial} simulates no device of type "${type}".`);
  return device.serial;
}

export async function addOnlineDevice(
  client: Client,
  {
    gateway,
    zone,
    type,
    name,
  }: { gateway: TestGateway; zone: Zone } & Pick<Device, 'type' | 'name'>,
): Promise<Device> {
  const path = { siteId: zone.siteId };
  const serial = getDeviceSerial(gateway, type);
  const body = { serial, type, name, zoneId: zone.id, gatewayId: gateway.id };
  const { data: device } = await addDevice({ client, path, body, throwOnError: true });
  await expect
    .poll(async () => (await listDevices({ client, path })).data)
    .toContainEqual(expect.objectContaining({ id: device.id, state: 'online' }));
  return device;
}
