import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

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
