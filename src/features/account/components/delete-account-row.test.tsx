import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/lib/input-test-utils';
import { renderApp, renderScreen } from '@/lib/test-utils';
import { buildApiError, buildSite } from '@dev/fake-api';

import { DeleteAccountRow } from './delete-account-row';

jest.useFakeTimers();

const ownedSite = buildSite({ name: 'Shop A', role: 'owner' });

async function enterPassword() {
  const app = await renderScreen(<DeleteAccountRow />, {
    data: { sites: [buildSite({ role: 'manager' })] },
  });
  await pressButton('Delete account');
  await fillField('Password', 'my password');
  return app;
}

it('deletes the account and ends the session', async () => {
  const { api, adapters } = await enterPassword();

  await pressButton('Delete my account');

  await screen.findByText('Your account has been deleted');
  expect(api.getRequests('deleteAccount')).toMatchObject([{ body: { password: 'my password' } }]);
  expect(await adapters.tokenStorage.getToken()).toBeNull();
});

it('shows a wrong password beside the field', async () => {
  const { api } = await enterPassword();
  api.fail('deleteAccount', buildApiError(400, 'wrong_password', 'password'));

  await pressButton('Delete my account');

  expect(await screen.findByHintText(/isn't your/)).toHaveDisplayValue('my password');
});

it('names an owned site that is missing from the cache', async () => {
  const { api } = await enterPassword();
  api.data.sites = [ownedSite];
  api.fail('deleteAccount', buildApiError(409, 'owns_sites'));

  await pressButton('Delete my account');

  expect(await screen.findByText('Shop A')).toBeOnTheScreen();
});

it.each([
  ['the site list', undefined],
  ['the site', { siteId: ownedSite.id }],
])('opens People on Transfer when Account was opened from %s', async (_origin, params) => {
  await renderApp({ route: { name: 'Account', params }, data: { sites: [ownedSite] } });

  await pressButton('Delete account');
  await pressButton('Transfer Shop A');

  expect(await screen.findByRole('radio', { name: 'People' })).toBeChecked();
});

it('asks for the password once the last owned site is deleted', async () => {
  await renderApp({ route: { name: 'Account' }, data: { sites: [ownedSite] } });
  await pressButton('Delete account');

  await pressButton('Delete Shop A');
  await fillField('Site name', 'Shop A');
  await pressButton('Delete for everyone');

  expect(await screen.findByText('Delete your account?')).toBeOnTheScreen();
});
