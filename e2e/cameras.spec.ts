import { randomUUID } from 'node:crypto';

import { addDevice } from '@/api/generated';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const STREAM_URL = `${API_URL}/demo-cameras/live.mp4`;

test.beforeEach(async ({ app, account, client, site, zone, gateway }) => {
  await addDevice({
    client,
    path: { siteId: site.id },
    body: {
      type: 'camera',
      name: 'Door camera',
      serial: randomUUID(),
      streamUrl: STREAM_URL,
      zoneId: zone.id,
      gatewayId: gateway.id,
    },
    throwOnError: true,
  });
  await app.signIn(account);
  await app.openZone(site, zone);
});

test("a zone's camera plays its stream", async ({ app, page }) => {
  await app.getCard('Watch live').click();

  await expect(app.getText('Live')).toBeVisible();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('Retry plays a camera that was unreachable', async ({ app, page }) => {
  await page.route(STREAM_URL, (route) => route.abort());
  await app.getCard('Watch live').click();
  await expect(app.getText('Camera unavailable')).toBeVisible();
  await page.unroute(STREAM_URL);

  await app.getButton('Retry').click();

  await expect(app.getText('Live')).toBeVisible();
});
