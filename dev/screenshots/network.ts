import type { Page } from '@playwright/test';

import { API_URL } from '../../e2e/support/environment';

const LONG_NAME_LENGTH = 60;
const NAME_PADDING = ' khu vực tiếp khách phía đông tầng mười hai toà nhà trung tâm';
const NAME_PROPERTY_PATTERN = /("(?:name|[a-zA-Z]+Name)": ?")([^"]+)/g;

type NameFormatter = (name: string) => string;

export function lengthenName(name: string): string {
  return name.padEnd(LONG_NAME_LENGTH, NAME_PADDING).trim();
}

function formatJsonNames(json: string, formatName: NameFormatter): string {
  return json.replace(NAME_PROPERTY_PATTERN, (_, prefix, name) => prefix + formatName(name));
}

/**
 * Applies `formatName` to every name in responses and socket events. Requests other than GET stay
 * pending and never reach the server, so the demo data cannot change.
 */
export async function interceptApi(page: Page, formatName: NameFormatter): Promise<void> {
  await page.route(`${API_URL}/**`, async (route) => {
    if (route.request().method() !== 'GET') {
      return;
    }
    const response = await route.fetch();
    const isJson = response.headers()['content-type'] === 'application/json';
    const body = isJson ? formatJsonNames(await response.text(), formatName) : undefined;
    await route.fulfill({ response, body });
  });
  // The app saves its locale at launch, and reports itself offline if that request times out.
  await page.route(`${API_URL}/me`, (route) =>
    route.request().method() === 'PATCH'
      ? route.fulfill({ json: route.request().postDataJSON() })
      : route.fallback(),
  );
  // Leaves Fast Refresh unconnected, because its indicator would appear in the images.
  await page.routeWebSocket('**/hot', () => undefined);
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket
      .connectToServer()
      .onMessage((message) => socket.send(formatJsonNames(String(message), formatName)));
  });
}
