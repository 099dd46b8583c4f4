import type { Locator, Page } from '@playwright/test';

import type { Command, Device } from '@/api/generated';

import { API_URL } from './environment';

export class ZoneDetailPage {
  readonly dimmer: Locator;
  readonly masterSwitch: Locator;

  constructor(private readonly page: Page) {
    this.dimmer = page.getByRole('slider', { name: 'Brightness' });
    this.masterSwitch = page.getByRole('switch', { name: 'All lights', exact: true });
  }

  getModeOption(name: string): Locator {
    return this.page
      .getByRole('radiogroup', { name: 'Mode', exact: true })
      .getByRole('radio', { name });
  }

  getDeviceSwitch(device: Device): Locator {
    return this.page.getByRole('switch', { name: device.name });
  }

  /** Taps `control` and returns the command that the server created for the tap. */
  async sendCommand(control: Locator, position?: { x: number; y: number }): Promise<Command> {
    const [response] = await Promise.all([
      this.page.waitForResponse(`${API_URL}/commands`),
      control.click({ position }),
    ]);
    return response.json();
  }

  async setLevel(level: number): Promise<Command> {
    const { width, height } = await this.dimmer.evaluate((track) => track.getBoundingClientRect());
    return this.sendCommand(this.dimmer, { x: (width * level) / 100, y: height / 2 });
  }
}
