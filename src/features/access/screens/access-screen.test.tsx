import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, selectOption } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildAccessEvent, buildDoor, buildMembership, SITE_ID } from '@dev/fake-api';

const door = buildDoor({ name: 'Loading bay' });

async function renderAccessTab(data) {
  const app = await renderApp({ route: { name: 'SiteHome', params: { siteId: SITE_ID } }, data });
  await userEvent.press(await screen.findByText('Access'));
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('leads from the empty state to Add device', async () => {
  const { navigation } = await renderAccessTab({});

  await pressButton('Add device');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AddDevice',
    params: { type: 'door' },
  });
});

it('lists members in the People segment', async () => {
  await renderAccessTab({ memberships: [buildMembership({ displayName: 'Minh Nguyen' })] });

  await selectOption('People');

  expect(await screen.findByText('Minh Nguyen')).toBeOnTheScreen();
});

it('opens the Log segment from Latest', async () => {
  await renderAccessTab({ doors: [door], accessEvents: [buildAccessEvent()] });

  await pressButton('See all');

  expect(screen.getByRole('radio', { name: 'Log' })).toBeChecked();
});

it("opens a door's history from its settings", async () => {
  const { api } = await renderAccessTab({ doors: [door] });

  await pressButton(/^Loading bay/);
  await pressButton('History of this door');

  expect(await screen.findByLabelText('Door: Loading bay')).toBeOnTheScreen();
  expect(api.getRequests('listAccessEvents').at(-1).query).toEqual({ deviceId: door.id });
});
