import { type Page, test as baseTest } from '@playwright/test';

import type { Device, Site, Zone } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { addOccupant, type Occupant } from './access-data';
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
  siteTimezone: string;
  site: Site;
  zone: Zone;
  gateway: TestGateway;
  light: Device;
  motionSensor: Device;
  door: Device;
  occupant: Occupant;
  app: AppPage;
  /** The app on another phone, with its own storage. */
  secondApp: AppPage;
  zoneDetail: ZoneDetailPage;
};

/** Runs the test, and fails it if the app throws an uncaught error. */
async function runWithApp(page: Page, runTest: (app: AppPage) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await runTest(new AppPage(page));
  expect(uncaughtErrors).toEqual([]);
}

/** Each fixture is created anew for the tests that name it, together with its dependencies. */
export const test = baseTest.extend<Fixtures>({
  account: async ({}, use) => use(await createTestAccount()),
  client: ({ account }, use) => use(account.client),
  siteTimezone: ['Asia/Singapore', { option: true }],
  site: async ({ client, siteTimezone }, use) => use(await createTestSite(client, siteTimezone)),
  zone: async ({ client, site }, use) => use(await createTestZone(client, site)),
  gateway: async ({ client, site }, use) => use(await addOnlineGateway(client, site)),
  light: async ({ client, gateway, zone }, use) =>
    use(await addOnlineDevice(client, { gateway, zone, type: 'light', name: 'Ceiling light' })),
  motionSensor: async ({ client, gateway, zone }, use) =>
    use(await addOnlineDevice(client, { gateway, zone, type: 'pir', name: 'Entrance sensor' })),
  door: async ({ client, gateway, zone }, use) =>
    use(await addOnlineDevice(client, { gateway, zone, type: 'door', name: 'Front door' })),
  occupant: async ({ client, site }, use) => use(await addOccupant(client, site)),
  app: ({ page }, use) => runWithApp(page, use),
  secondApp: async ({ browser }, use) => {
    const context = await browser.newContext();
    await runWithApp(await context.newPage(), use);
    await context.close();
  },
  zoneDetail: ({ page }, use) => use(new ZoneDetailPage(page)),
});

export const { expect } = baseTest;
