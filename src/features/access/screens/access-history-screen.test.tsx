import { screen } from '@testing-library/react-native';

import { renderApp } from '@/lib/test-utils';
import { buildAccessEvent, buildSite, SITE_ID } from '@dev/fake-api';

const event = buildAccessEvent();

function renderHistory(role, params) {
  return renderApp({
    route: { name: 'AccessHistory', params: { siteId: SITE_ID, ...params } },
    data: { sites: [buildSite({ role })], accessEvents: [event] },
  });
}

beforeEach(() => jest.useFakeTimers());

it('names the person whose history a manager opens', async () => {
  await renderHistory('manager', { userId: event.userId });

  expect(await screen.findByLabelText('Person: Rosa Santos')).toBeOnTheScreen();
  expect(screen.getByLabelText('Export CSV')).toBeOnTheScreen();
});

it('offers an occupant no person filter and no export', async () => {
  const { api } = await renderHistory('occupant');

  await screen.findByRole('heading', { name: 'Your door history' });

  expect(screen.queryByLabelText('Person')).toBeNull();
  expect(screen.queryByLabelText('Export CSV')).toBeNull();
  expect(api.getRequests('listMemberships')).toEqual([]);
});
