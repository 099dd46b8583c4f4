import { screen } from '@testing-library/react-native';

import { pressButton } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildSite, SITE_ID } from '@dev/fake-api';

const accountRoute = { name: 'Account', params: { siteId: SITE_ID } };
const settingsRoute = { name: 'SiteHome', params: { siteId: SITE_ID, screen: 'Settings' } };
const renderAsRole = (role, route) => renderApp({ route, data: { sites: [buildSite({ role })] } });

it.each([
  ['occupant', accountRoute],
  ['manager', settingsRoute],
])('returns the %s to the site list after leaving', async (role, route) => {
  await renderAsRole(role, route);
  await pressButton(/Leave site/);

  await pressButton('Leave');

  expect(await screen.findByText('Create your first site')).toBeOnTheScreen();
  expect(screen.getByText('You left Harbour Point Office')).toBeOnTheScreen();
});

it('shows a failed request in the sheet', async () => {
  const { api } = await renderAsRole('occupant', accountRoute);
  api.fail('leaveSite', buildApiError(500, 'error'));
  await pressButton(/Leave site/);

  await pressButton('Leave');

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
});

it('is not offered to the owner', async () => {
  await renderAsRole('owner', settingsRoute);

  await screen.findByText('Delete site');

  expect(screen.queryByText('Leave site')).toBeNull();
});
