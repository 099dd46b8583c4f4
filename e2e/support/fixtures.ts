import { type Page, test as baseTest } from '@playwright/test';

import type { Device, Site, Zone } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { addMember, type Member } from './access-data';
import { AppPage } from './app-page';
import { SchedulesPage } from './schedules-page';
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
  aircon: Device;
  door: Device;
  meter: Device;
  occupant: Member;
  app: AppPage;
  zoneDetail: ZoneDetailPage;
  schedules: SchedulesPage;
  /** Another phone, with its own storage. */
  secondPage: Page;
  secondApp: AppPage;
  secondZoneDetail: ZoneDetailPage;
};

/** Runs the test, and fails it if the app throws an uncaught error. */
async function runWithApp(page: Page, runTest: (app: AppPage) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await runTest(new AppPage(page));
  // A route handler that is still running when the context closes throws.
  await page.unrouteAll({ behavior: 'wait' });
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
  aircon: async ({ client, gateway, zone }, use) =>
    use(await addOnlineDevice(client, { gateway, zone, type: 'aircon', name: 'Wall unit' })),
  door: async ({ client, gateway, zone }, use) =>
    use(await addOnlineDevice(client, { gateway, zone, type: 'door', name: 'Front door' })),
  meter: async ({ client, gateway, zone }, use) =>
    use(await addOnlineDevice(client, { gateway, zone, type: 'meter', name: 'Main meter' })),
  occupant: async ({ client, site }, use) => use(await addMember(client, site, 'occupant')),
  app: ({ page }, use) => runWithApp(page, use),
  zoneDetail: ({ page }, use) => use(new ZoneDetailPage(page)),
  schedules: ({ page, app }, use) => use(new SchedulesPage(page, app)),
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
  secondApp: ({ secondPage }, use) => runWithApp(secondPage, use),
  secondZoneDetail: ({ secondPage }, use) => use(new ZoneDetailPage(secondPage)),
});

export const { expect } = baseTest;
