import { fireEvent, screen } from '@testing-library/react-native';

import { buildLitZone, emitZoneUpdate } from '@/features/zones/test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildZoneActivity, NETWORK_ERROR, SITE_ID } from '@dev/fake-api';

const zone = buildLitZone();
const modeEntry = buildZoneActivity({ mode: 'stealth', at: '2027-01-04T00:30:00+07:00' });
const lightEntry = buildZoneActivity({
  kind: 'lights_changed',
  cause: 'wall_switch',
  level: 40,
  at: '2027-01-03T23:30:00+07:00',
});

function respondWithPages(api, pages) {
  api.respond('listZoneActivity', ({ query }) => {
    const pageIndex = Number(query?.cursor ?? 0);
    const nextCursor = pageIndex + 1 < pages.length ? String(pageIndex + 1) : null;
    return { results: pages[pageIndex], next: null, nextCursor };
  });
}

function renderActivity(prepareApi?) {
  return renderApp({
    route: { name: 'ZoneActivity', params: { siteId: SITE_ID, zoneId: zone.id } },
    data: { zones: [zone] },
    prepareApi,
  });
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-04T14:02:00+07:00') }));

it('groups entries by day in site time, with their cause and time', async () => {
  await renderActivity((api) => respondWithPages(api, [[modeEntry, lightEntry]]));

  for (const text of ['Today', 'By Minh Tran', '00:30', 'Yesterday', 'At a wall switch', '23:30']) {
    expect(await screen.findAllByText(text)).not.toEqual([]);
  }
});

it('adds an entry when the zone changes, and keeps the loaded pages', async () => {
  const { api, socket } = await renderActivity((api) =>
    respondWithPages(api, [[modeEntry], [lightEntry]]),
  );
  await screen.findByText('Lights set to 40%');

  respondWithPages(api, [[buildZoneActivity({ mode: 'off' }), modeEntry], [lightEntry]]);
  await emitZoneUpdate(socket, zone, { mode: 'off' });

  expect(await screen.findByText('Mode set to Off')).toBeOnTheScreen();
  expect(screen.getByText('Lights set to 40%')).toBeOnTheScreen();
});

it('explains an empty log', async () => {
  await renderActivity();

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

it('retries a failed request', async () => {
  const { api } = await renderActivity((api) => api.fail('listZoneActivity', NETWORK_ERROR));
  const retryButton = await screen.findByText('Retry');

  respondWithPages(api, [[modeEntry]]);
  fireEvent.press(retryButton);

  expect(await screen.findByText('Mode set to Stealth')).toBeOnTheScreen();
});
