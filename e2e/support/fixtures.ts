import { test as baseTest } from '@playwright/test';

import type { Device, Site, Zone } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { AppPage } from './app-page';
import {
  type Account,
  addOnlineDevice,
  addOnlineGateway,
  createTestAccount,
  createTestSite,
  createTestZone,
  type TestGateway,
} from './test-data';
import { ZoneDetailPage } from './zone-detail-page';

type Fixtures = {
  account: Account;
  client: Client;
  site: Site;
  zone: Zone;
  gateway: TestGateway;
  light: Device;
  motionSensor: Device;
  app: AppPage;
  zoneDetail: ZoneDetailPage;
};

/** Each fixture is created anew for the tests that name it, together with its dependencies. */
export const test = baseTest.extend<Fixtures>({
  account: async ({}, use) => use(await createTestAccount()),
  client: ({ account }, use) => use(account.client),
  site: async ({ client }, use) => use(await createTestSite(client)),
  zone: async ({ client, site }, use) => use(await createTestZone(client, site)),
  gateway: async ({ client, site }, use) => use(await addOnlineGateway(client, site)),
  light: async ({ client, gateway, zone }, use) =>
    use(await addOnlineDevice(client, { gateway, zone, type: 'light', name: 'Ceiling light' })),
  motionSensor: async ({ client, gateway, zone }, use) =>
    use(await addOnlineDevice(client, { gateway, zone, type: 'pir', name: 'Entrance sensor' })),
  app: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(new AppPage(page));
    expect(uncaughtErrors).toEqual([]);
  },
  zoneDetail: ({ page }, use) => use(new ZoneDetailPage(page)),
});

export const { expect } = baseTest;
