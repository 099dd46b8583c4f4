import { screen } from '@testing-library/react-native';

import { fillField, pressButton, selectOption } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildSite, buildTimezone, SITE_ID } from '@dev/fake-api';

const route = { name: 'SiteDetails', params: { siteId: SITE_ID } };

test('saving sends the edited details and closes the screen', async () => {
  const { api, navigation } = await renderApp({
    route,
    data: { sites: [buildSite({ lat: 0, lng: 103.8 })] },
  });

  await fillField('Name', 'Riverside');
  await pressButton('Save');

  expect(await screen.findByText('Site details saved')).toBeOnTheScreen();
  expect(api.getRequests('updateSite')[0].body).toMatchObject({
    name: 'Riverside',
    lat: 0,
    lng: 103.8,
  });
  expect(navigation.getCurrentRoute().name).toBe('Zones');
});

test('empty coordinates remove the GPS pin', async () => {
  const { api } = await renderApp({ route, data: { sites: [buildSite({ lat: 1, lng: 2 })] } });

  await fillField('Latitude', '');
  await fillField('Longitude', '');
  await pressButton('Save');

  await screen.findByText('Site details saved');
  expect(api.getRequests('updateSite')[0].body).toMatchObject({ lat: null, lng: null });
});

test('a timezone change says that schedules and door hours follow it', async () => {
  const timezones = [buildTimezone(), buildTimezone({ name: 'Asia/Tokyo', city: 'Tokyo' })];
  await renderApp({ route, data: { timezones } });

  await pressButton(/Timezone/);
  await selectOption(/Tokyo/);

  expect(await screen.findByText(/Schedules and door hours .* Tokyo time/)).toBeOnTheScreen();
});

test('the details are read-only for a manager', async () => {
  await renderApp({ route, data: { sites: [buildSite({ role: 'manager' })] } });

  expect(await screen.findByText('Only the owner can change these details.')).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
});
