import { screen, userEvent } from '@testing-library/react-native';

import { fillField, pressButton } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildSite, SITE_ID } from '@dev/fake-api';

const route = { name: 'SiteHome', params: { siteId: SITE_ID, screen: 'Settings' } };

async function submitDeletion(name) {
  await userEvent.press(await screen.findByText('Delete site'));
  await fillField('Site name', name);
  await pressButton('Delete for everyone');
}

test('deletion sends the typed name and returns to the site list', async () => {
  const { api } = await renderApp({ route });

  await submitDeletion('harbour point office');

  expect(await screen.findByText('Create your first site')).toBeOnTheScreen();
  expect(screen.getByText('Harbour Point Office was deleted')).toBeOnTheScreen();
  expect(api.getRequests('deleteSite')[0].query).toEqual({ name: 'harbour point office' });
});

test('a mismatched name shows an error and keeps the text', async () => {
  const { api } = await renderApp({ route });
  api.fail('deleteSite', buildApiError(400, 'name_mismatch', 'name'));

  await submitDeletion('Harbour');

  expect(await screen.findByText("This isn't the site's name.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Harbour')).toBeOnTheScreen();
});

test('a manager has no Delete site row', async () => {
  await renderApp({ route, data: { sites: [buildSite({ role: 'manager' })] } });

  await screen.findByText('Leave site');

  expect(screen.queryByText('Delete site')).toBeNull();
});

test('Transfer ownership opens People', async () => {
  await renderApp({ route });

  await pressButton(/Transfer ownership/);

  expect(await screen.findByRole('radio', { name: 'People' })).toBeChecked();
});

test('a deletion on another phone is not reported as a revocation', async () => {
  const { api, socket } = await renderApp({ route });
  await screen.findByText('Delete site');
  api.data.sites = [];

  await socket.emit('membership:update', { siteId: SITE_ID });

  expect(await screen.findByText('Harbour Point Office was deleted')).toBeOnTheScreen();
});
