import type { Page } from '@playwright/test';

import type { AppPage } from './app-page';

type ScheduleFields = { dayNames: string[]; from: string; until: string; modeName: string };

export const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export class SchedulesPage {
  constructor(
    private readonly page: Page,
    private readonly app: AppPage,
  ) {}

  /** Opens the sheet, fills it and taps Save. */
  async submitSchedule({ dayNames, from, until, modeName }: ScheduleFields): Promise<void> {
    await this.app.getButton('Add schedule').click();
    for (const name of DAY_NAMES) {
      await this.page.getByRole('checkbox', { name }).setChecked(dayNames.includes(name));
    }
    await this.pickTime('From', from);
    await this.pickTime('Until', until);
    await this.page.getByRole('radio', { name: modeName }).click();
    await this.app.getButton('Save schedule').click();
  }

  private async pickTime(label: string, time: string): Promise<void> {
    await this.app.getButton(label).click();
    await this.page.getByLabel(`${label} picker`).fill(time);
    await this.app.getButton('Done').click();
  }
}
