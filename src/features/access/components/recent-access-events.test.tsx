import { screen } from '@testing-library/react-native';

import { RecentAccessEvents } from '@/features/access/components/recent-access-events';
import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildAccessEvent, buildApiError, SITE_ID } from '@dev/fake-api';

const event = buildAccessEvent({ at: '2027-01-03T22:19:00+07:00' });
const data = { accessEvents: [event] };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-04T14:20:00+07:00') }));

it('shows the date of an event from an earlier day', async () => {
  await renderScreen(<RecentAccessEvents siteId={SITE_ID} />, { data });

  expect(await screen.findByText('Main entrance · App · 3 Jan · 22:19')).toBeOnTheScreen();
});

it("titles one person's events by door", async () => {
  await renderScreen(<RecentAccessEvents siteId={SITE_ID} userId={event.userId} />, { data });

  expect(await screen.findByText('Main entrance')).toBeOnTheScreen();
  expect(screen.queryByText('Rosa Santos')).toBeNull();
});

it('retries after a failure', async () => {
  const { api } = await renderScreen(<RecentAccessEvents siteId={SITE_ID} />, {
    data,
    prepareApi: (fakeApi) => fakeApi.fail('listAccessEvents', buildApiError(500, 'error')),
  });
  await screen.findByText(/The server has a problem/);
  api.restore('listAccessEvents');

  await pressButton('Retry');

  expect(await screen.findByText('Rosa Santos')).toBeOnTheScreen();
});
