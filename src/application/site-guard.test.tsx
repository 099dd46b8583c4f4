import { act, screen, waitFor } from '@testing-library/react-native';

import { renderZoneDetail } from '@/features/zones/test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildDoor, buildSite, buildZone, SITE_ID } from '@dev/fake-api';

const renderAsManager = () =>
  renderZoneDetail(buildZone(), { sites: [buildSite({ role: 'manager' })] });

async function renderAsOccupant() {
  const app = await renderApp({
    route: { name: 'SiteHome', params: { siteId: SITE_ID } },
    data: { sites: [buildSite({ role: 'occupant' })], doors: [buildDoor({ name: 'Entrance' })] },
  });
  await screen.findByText('Entrance');
  return app;
}

function changeRole({ api, socket }, role) {
  api.data.sites = role ? [buildSite({ role })] : [];
  return socket.emit('membership:update', { siteId: SITE_ID });
}

function expectRouteNames({ navigation }, expectedNames) {
  return waitFor(() =>
    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(expectedNames),
  );
}

it.each([
  ['manager', renderAsManager],
  ['occupant', renderAsOccupant],
])('returns a revoked %s to the site list', async (_role, renderAsRole) => {
  const app = await renderAsRole();

  await changeRole(app, null);

  await expectRouteNames(app, ['SiteList']);
  expect(
    await screen.findByText('You no longer have access to Harbour Point Office'),
  ).toBeOnTheScreen();
});

it('returns a demoted manager to the Occupant home without a manager-only request', async () => {
  const app = await renderAsManager();
  const requestCount = app.api.getRequests('listDevices').length;
  app.api.data.zones = [];

  await changeRole(app, 'occupant');

  await expectRouteNames(app, ['SiteList', 'SiteHome']);
  expect(await screen.findByText('No zone yet')).toBeOnTheScreen();
  expect(screen.getByText(/You're now an occupant/)).toBeOnTheScreen();
  expect(app.api.getRequests('listDevices')).toHaveLength(requestCount);
});

it('shows the tabs to a promoted occupant', async () => {
  const app = await renderAsOccupant();

  await changeRole(app, 'manager');

  expect(await screen.findByText(/You're now a manager/)).toBeOnTheScreen();
  expect(await screen.findByText('Add your first zone')).toBeOnTheScreen();
});

it('detects a revocation that happened while the socket was disconnected', async () => {
  const app = await renderAsOccupant();
  await app.socket.disconnect();
  app.api.data.sites = [];

  await app.socket.connect();

  await expectRouteNames(app, ['SiteList']);
  expect(screen.queryByText('Entrance')).toBeNull();
});

it('sends no manager-only request on reconnecting after a demotion', async () => {
  const app = await renderAsManager();
  await app.socket.disconnect();
  const requestCount = app.api.getRequests('listDevices').length;
  app.api.data.sites[0].role = 'occupant';

  await app.socket.connect();

  await screen.findByText('Your doors');
  expect(app.api.getRequests('listDevices')).toHaveLength(requestCount);
});

it("closes another person's history on demotion", async () => {
  const app = await renderAsManager();
  await act(async () =>
    app.navigation.navigate('AccessHistory', { siteId: SITE_ID, userId: 'user-9' }),
  );

  await changeRole(app, 'occupant');

  await expectRouteNames(app, ['SiteList', 'SiteHome']);
});
