import { randomUUID } from 'node:crypto';

import { createAccessGroup, listDoors, openDoor } from '@/api/generated';

import { grantDoor } from './support/access-data';
import { expect, test } from './support/fixtures';
import { waitForMailedCode } from './support/mailbox';

test('an invited person signs up with the mailed code and opens a door', async ({
  app,
  secondApp,
  page,
  account,
  client,
  site,
  door,
}) => {
  const email = `${randomUUID()}@example.com`;
  const { data: group } = await createAccessGroup({
    client,
    path: { siteId: site.id },
    body: { name: 'Staff' },
    throwOnError: true,
  });
  await grantDoor(client, door, { groupId: group.id });

  await test.step('the manager invites the address and opens the log', async () => {
    await app.signIn(account);
    await app.openAccess(site, 'Log');
    await app.getButton('Invite people').click();
    await app.getField('E-mail addresses').fill(email);
    await page.getByRole('checkbox', { name: group.name }).click();
    await app.getButton('Send invitation').click();
    await app.getButton('Done').click();
    await page.getByRole('radio', { name: 'Log' }).click();
    await expect(app.getText('No entries yet')).toBeVisible();
  });

  await test.step('the person signs up on their own phone', async () => {
    await secondApp.launchApp();
    await secondApp.getButton('Use invite code').click();
    await secondApp.getField('Invite code').fill(await waitForMailedCode(email));
    await secondApp.getButton('Continue').click();
    await secondApp.getField('Name').fill('Kim Park');
    await secondApp.getField('Password').fill(randomUUID());
    await secondApp.getButton('Create account').click();
  });

  await secondApp.getButton(`Open ${door.name}`).click();

  await expect(secondApp.getText('Unlocked')).toBeVisible();
  await expect(app.getText('Kim Park')).toBeVisible();
  await expect(app.getText('Granted')).toBeVisible();
});

test('a grant given in the sheet lets the person in', async ({
  app,
  page,
  account,
  site,
  door,
  occupant,
}) => {
  await app.signIn(account);
  await app.openAccess(site, 'People');
  await app.getCard(occupant.displayName).click();

  await app.getButton('Give door access').click();
  await page.getByRole('checkbox', { name: door.name }).check();
  await page.getByRole('radio', { name: 'Always' }).click();
  await app.getButton('Give access to 1 door').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getCard(door.name)).toContainText('Always');
  const { data: doors } = await listDoors({ client: occupant.client, path: { siteId: site.id } });
  expect(doors).toMatchObject([{ id: door.id, access: { isAllowed: true } }]);
});

test('Acceptance check 11: revoke access', async ({
  app,
  secondApp,
  account,
  client,
  site,
  door,
  occupant,
}) => {
  await grantDoor(client, door, { membershipId: occupant.membershipId });
  await secondApp.signIn(occupant);
  await secondApp.getCard(site.name).click();
  await expect(secondApp.getText(door.name)).toBeVisible();
  await expect.poll(() => secondApp.readStorage()).toContain(door.name);
  await app.signIn(account);
  await app.openAccess(site, 'People');
  await app.getCard(occupant.displayName).click();

  await app.getButton('Revoke access').click();
  await app.getButton('Revoke').click();

  await expect(secondApp.getText(`You no longer have access to ${site.name}`)).toBeVisible();
  await expect(secondApp.getText(door.name)).toBeHidden();
  await expect.poll(() => secondApp.readStorage()).not.toContain(door.name);
  const { error } = await openDoor({
    client: occupant.client,
    path: { doorId: door.id },
    body: {},
  });
  expect(error).toMatchObject({ errors: [{ code: 'access_revoked' }] });
});
