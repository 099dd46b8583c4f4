import { getCurrentUser } from '@/api/generated';

import { expect, test } from './support/fixtures';

test('the language switches without a reload', async ({ app, page, account, client, site }) => {
  await app.signIn(account);
  await app.openSettings(site);
  const loadTime = await page.evaluate(() => performance.timeOrigin);

  await app.getCard('Language').click();
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();

  await expect(page.getByRole('tab', { name: 'Cài đặt' })).toBeVisible();
  await expect(app.getCard('Ngôn ngữ')).toBeVisible();
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadTime);
  await expect.poll(async () => (await getCurrentUser({ client })).data?.locale).toBe('vi');
});
