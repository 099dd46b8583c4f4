import type { Locator, Page } from '@playwright/test';

import type { Site, Zone } from '@/api/generated';

import { API_URL, PREVIEW_URL } from './environment';
import type { Account } from './test-data';

/** Navigation, and what the phone provides: launching, the network, the camera and storage. */
export class AppPage {
  readonly offlineBanner: Locator;

  constructor(private readonly page: Page) {
    this.offlineBanner = this.getText(/Last updated/);
  }

  /** Ignores the hidden screens that the navigation stack keeps mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getCard(title: string): Locator {
    return this.page.getByRole('button', { name: title });
  }

  async launchApp(): Promise<void> {
    await this.page.goto(`${PREVIEW_URL}/?${new URLSearchParams({ apiUrl: API_URL })}`);
  }

  async signIn({ email, password }: Account): Promise<void> {
    await this.launchApp();
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in').click();
  }

  async openZone(site: Site, zone: Zone): Promise<void> {
    await this.getCard(site.name).click();
    await this.getCard(zone.name).click();
  }

  async openAccess(site: Site, segment: 'Doors' | 'People' | 'Log'): Promise<void> {
    await this.getCard(site.name).click();
    await this.page.getByRole('tab', { name: 'Access' }).click();
    await this.page.getByRole('radio', { name: segment, exact: true }).click();
  }

  async openAlerts(site: Site): Promise<void> {
    await this.getCard(site.name).click();
    await this.page.getByRole('tab', { name: 'Alerts' }).click();
  }

  async openEnergy(site: Site, period: 'Day' | 'Week' | 'Month'): Promise<void> {
    await this.getCard(site.name).click();
    await this.page.getByRole('tab', { name: 'Energy' }).click();
    await this.page.getByRole('radio', { name: period, exact: true }).click();
  }

  async openSettings(site: Site): Promise<void> {
    await this.getCard(site.name).click();
    await this.page.getByRole('tab', { name: 'Settings' }).click();
  }

  async scanQrCode(content: string): Promise<void> {
    const scanner = this.getField('Simulated QR code');
    await scanner.fill(content);
    await scanner.press('Enter');
  }

  /** The app's own files stay reachable, because a phone has them installed. */
  async disconnectNetwork(): Promise<void> {
    await this.page.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
  }

  async reconnectNetwork(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  /** Returns everything that the app has persisted. In a browser, MMKV writes to localStorage. */
  readStorage(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }
}
