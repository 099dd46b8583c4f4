import path from 'node:path';

import { expect, type Page, type Route } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import type { AppPage } from '../../e2e/support/app-page';
import { API_URL } from '../../e2e/support/environment';

const LAYOUT_POLL_INTERVAL_MS = 400;

export const EMPTY_PAGE = { next: null, nextCursor: null, results: [] };

type StepContext = {
  page: Page;
  app: AppPage;
  translateKey: (key: ParseKeys, values?: Record<string, string>) => string;
  formatName: (name: string) => string;
  colorSchemes: readonly ('light' | 'dark')[];
  outputDirectory: string;
};

export type Step = (context: StepContext) => Promise<unknown>;

/** One launch of the app. Without `role`, it starts signed out. */
export type Flow = { name: string; role?: 'owner' | 'occupant'; setup?: Step[]; steps: Step[] };

export function pressControl(key: ParseKeys): Step {
  return ({ app, translateKey }) => {
    const label = translateKey(key);
    return app.getButton(label).or(app.getText(label)).last().click();
  };
}

/** Presses the card or row of the site, zone, device or person called `name` in the demo data. */
export function pressEntity(name: string): Step {
  return ({ app }) =>
    app
      .getText(new RegExp(`^${name}`))
      .first()
      .click();
}

export function selectTab(key: ParseKeys): Step {
  return ({ page, translateKey }) => page.getByRole('tab', { name: translateKey(key) }).click();
}

export function fillField(key: ParseKeys, value: string): Step {
  return ({ app, translateKey }) => app.getField(translateKey(key)).fill(value);
}

export function scrollVertically(distance = 600): Step {
  return async ({ page }) => {
    await page.mouse.move(160, 450);
    await page.mouse.wheel(0, distance);
  };
}

export function scrollToText(key: ParseKeys): Step {
  return ({ app, translateKey }) =>
    app
      .getText(translateKey(key))
      .first()
      .evaluate((element) => {
        element.style.scrollMarginTop = '28px';
        element.scrollIntoView();
      });
}

export function stubApi(
  method: 'GET' | 'POST',
  pathPattern: string,
  handleRoute: (route: Route) => unknown,
): Step {
  return ({ page }) =>
    page.route(`${API_URL}${pathPattern}`, (route) =>
      route.request().method() === method ? handleRoute(route) : route.fallback(),
    );
}

export function respondWithError(status: number, code: string): (route: Route) => Promise<void> {
  const type = status >= 500 ? 'server_error' : 'client_error';
  return (route) =>
    route.fulfill({ status, json: { type, errors: [{ code, detail: code, attr: null }] } });
}

/** Saves one image for each colour scheme, running `waitUntilReady` before each. */
export function captureScreen(name: string, waitUntilReady: Step = waitForContent): Step {
  return async (context) => {
    const { page, colorSchemes, outputDirectory } = context;
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilReady(context);
      await waitForStableLayout(page);
      await page.waitForFunction(() =>
        Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
      );
      // A refetch can replace the state while the layout settles.
      await waitUntilReady(context);
      await page.screenshot({ path: path.join(outputDirectory, colorScheme, `${name}.png`) });
    }
  };
}

/** Waits until no button moves between two polls, as after a sheet transition or a scroll. */
async function waitForStableLayout(page: Page): Promise<void> {
  let previousLayout: string | undefined;

  async function checkLayoutUnchanged(): Promise<boolean> {
    const layout = await page
      .locator('button')
      .evaluateAll((buttons) =>
        JSON.stringify(buttons.map((button) => button.getBoundingClientRect())),
      );
    const isUnchanged = layout === previousLayout;
    previousLayout = layout;
    return isUnchanged;
  }

  await expect.poll(checkLayoutUnchanged, { intervals: [LAYOUT_POLL_INTERVAL_MS] }).toBe(true);
}

async function waitForContent({ page, translateKey }: StepContext): Promise<void> {
  const skeletons = page.getByLabel(translateKey('common.loading'), { exact: true });
  await expect(skeletons.filter({ visible: true })).toHaveCount(0);
}

export function visitScreen(key: ParseKeys, name: string): Step[] {
  return [pressControl(key), captureScreen(name), goBack];
}

export function visitSheet(key: ParseKeys, name: string): Step[] {
  return [pressControl(key), captureScreen(name), closeSheet];
}

export async function closeSheet(context: StepContext): Promise<void> {
  await pressControl('common.close')(context);
  await expect(context.page.getByRole('dialog')).toHaveCount(0);
}

export function waitForText(key: ParseKeys): Step {
  return ({ app, translateKey }) => app.getText(translateKey(key)).first().waitFor();
}

export const goBack = pressControl('common.back');
export const openOffice = pressEntity('Harbour Point Office');
export const OPEN_ZONE_STEPS = [openOffice, pressEntity('Open office')];
