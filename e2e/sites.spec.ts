import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { isGatewayConnected } from './support/simulator';

test('Acceptance check 1: create a site', async ({ app, page }) => {
  await app.launchApp();
  await app.getButton('Create account').click();
  await app.getField('E-mail').fill(`${randomUUID()}@example.com`);
  await app.getField('Password').fill(randomUUID());
  await app.getButton('Create account').click();

  await app.getButton('Create site').click();
  await app.getField('Name').fill('Shop A');
  await page.getByRole('radio', { name: 'Store' }).click();
  await app.getButton('Create site').click();

  await expect(app.getText('Add your first zone')).toBeVisible();
  await expect(app.getText('Add zone')).toBeVisible();

  await app.getButton('Shop A').click();
  await expect(app.getCard('Shop A')).toContainText('Store');
});

test('deleting a site needs its name and disconnects its gateway', async ({
  app,
  account,
  site,
  gateway,
}) => {
  await app.signIn(account);
  await app.openSettings(site);
  await app.getCard('Delete site').click();

  await app.getField('Site name').fill('Another site');
  await app.getButton('Delete for everyone').click();
  await expect(app.getText(/the site's name/)).toBeVisible();
  expect(await isGatewayConnected(gateway.serial)).toBe(true);

  await app.getField('Site name').fill(site.name);
  await app.getButton('Delete for everyone').click();
  await expect(app.getText('Create your first site')).toBeVisible();
  await expect.poll(() => isGatewayConnected(gateway.serial)).toBe(false);
});
