import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { waitForMailedCode } from './support/mailbox';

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

test('a reset with the mailed code signs out the other phone', async ({
  app,
  secondApp,
  account,
  site,
}) => {
  const password = randomUUID();
  await secondApp.signIn(account);
  await expect(secondApp.getCard(site.name)).toBeVisible();

  await app.launchApp();
  await app.getField('E-mail').fill(account.email);
  await app.getButton('Forgot password?').click();
  await app.getButton('Send code').click();
  await app.getField('Code').fill(await waitForMailedCode(account.email));
  await app.getField('New password').fill(password);
  await app.getButton('Save and sign in').click();

  await expect(app.getCard(site.name)).toBeVisible();
  await expect(secondApp.getText(/You have been signed out/)).toBeVisible();
  await secondApp.signIn({ ...account, password });
  await expect(secondApp.getCard(site.name)).toBeVisible();
});

test('an uploaded photo appears in People', async ({ app, page, account, site }) => {
  await app.signIn(account);
  await app.getButton('Account').click();

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.getButton('Add photo').click(),
  ]);
  await fileChooser.setFiles('assets/icon.png');
  await expect(app.getButton('Change photo')).toBeVisible();
  await app.getButton('Back').click();
  await app.openAccess(site, 'People');

  const photo = app.getCard('Owner').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 512);
});
