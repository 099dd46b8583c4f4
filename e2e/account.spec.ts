import { expect, test } from './support/fixtures';

test('signing out clears the cache', async ({ app, page, account, site, zone }) => {
  await app.signIn(account);
  await app.getCard(site.name).click();
  await expect.poll(() => app.readStorage()).toContain(zone.name);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await app.getCard(account.email).click();
  await app.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getButton('Sign in')).toBeVisible();
  await app.launchApp();

  await expect(app.getButton('Sign in')).toBeVisible();
  const storage = await app.readStorage();
  expect(storage).not.toContain(account.email);
  expect(storage).not.toContain(site.name);
  expect(storage).not.toContain(zone.name);
});
