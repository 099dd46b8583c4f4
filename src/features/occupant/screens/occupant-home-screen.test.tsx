import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildLitZone } from '@/features/zones/test-utils';
import { i18n } from '@/lib/i18n';
import { pressButton } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildDoor, buildSite, SITE_ID } from '@dev/fake-api';

const ALWAYS = { isAllowed: true, until: null, nextStart: null, nextEnd: null };
const entrance = buildDoor({ name: 'Entrance', lat: 1, lng: 100, access: ALWAYS });
const storeRoom = buildDoor({
  name: 'Store room',
  lat: 1.0003,
  lng: 100,
  access: {
    isAllowed: false,
    until: null,
    nextStart: '2027-03-01T15:00:00+07:00',
    nextEnd: '2027-03-01T17:00:00+07:00',
  },
});

const buildPosition = ({ lat, lng }, accuracyMeters = 3) => ({
  status: 'located',
  lat,
  lng: lng + 0.00005,
  accuracyMeters,
});
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getFirstDoorName = () => screen.getAllByText(/^(Entrance|Store room)$/)[0].props.children;

async function renderHome(data = {}, position = buildPosition(storeRoom)) {
  const app = await renderApp({
    route: { name: 'SiteHome', params: { siteId: SITE_ID } },
    data: {
      sites: [buildSite({ role: 'occupant', summary: null })],
      doors: [entrance, storeRoom],
      ...data,
    },
    adapters: { position },
  });
  await screen.findByText('Hello, Alex');
  return app;
}

async function renderWithPositioning() {
  const app = await renderHome();
  await pressButton('Turn on');
  return {
    ...app,
    emitPosition: (position) => act(async () => app.adapters.emitPosition(position)),
  };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T14:59:55+07:00') }));

it('shows the zone read-only, without tabs or manager-only requests', async () => {
  const { api } = await renderHome({ zones: [buildLitZone({ name: 'Studio' })] });

  expect(await screen.findByText('62%')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Studio/ })).toBeNull();
  expect(screen.queryByRole('tab')).toBeNull();
  expect([...api.getRequests('listDevices'), ...api.getRequests('listGateways')]).toEqual([]);
});

it('explains missing doors', async () => {
  await renderHome({ doors: [] });

  expect(await screen.findByText('No doors yet')).toBeOnTheScreen();
});

it('explains a missing zone below the doors', async () => {
  await renderHome();
  await screen.findByText('No zone yet');

  const titles = screen.getAllByText(/^(Your doors|No zone yet)$/);

  expect(titles.map(({ props }) => props.children)).toEqual(['Your doors', 'No zone yet']);
});

it('lists first the only door that can be opened now', async () => {
  await renderHome({ doors: [storeRoom, entrance] });
  await screen.findByText('Entrance');

  expect(getFirstDoorName()).toBe('Entrance');
});

it('keeps the doors and disables Open while offline', async () => {
  const { phone } = await renderHome();
  await screen.findByText('Entrance');

  await phone.setHasNetwork(false);

  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Open Entrance')).toBeDisabled();
});

it('refetches the doors when a time window starts', async () => {
  const { api } = await renderHome();
  await screen.findByText('Next: 15:00 – 17:00');
  api.data.doors[1].access = { ...ALWAYS, until: storeRoom.access.nextEnd };

  await advanceTime(6000);

  expect(await screen.findByText('Access until 17:00')).toBeOnTheScreen();
});

it('sends Open outside the time window and shows the denial reason', async () => {
  const { api } = await renderHome();
  api.fail('openDoor', buildApiError(403, 'outside_window'));

  await pressButton('Open Store room');

  expect(await screen.findAllByText(i18n.t('errors.codes.outside_window'))).not.toHaveLength(0);
});

it('keeps the next time window on the card of a refused door', async () => {
  const { api } = await renderHome();
  api.fail('openDoor', buildApiError(403, 'outside_window'));

  await pressButton('Open Store room');

  await screen.findByText('Outside the permitted hours');
  expect(screen.getByText('Next: 15:00 – 17:00')).toBeOnTheScreen();
});

it("opens the user's own history", async () => {
  const { api } = await renderHome();

  await pressButton(/Your door history/);

  expect(api.getRequests('listAccessEvents')[0].query.userId).toBe(api.data.user.id);
});

describe('indoor positioning', () => {
  it('highlights no door until it is turned on', async () => {
    await renderHome();
    await screen.findByText('Turn on');

    expect(screen.queryByText(/Nearest/)).toBeNull();
  });

  it('lists the nearest door first', async () => {
    await renderWithPositioning();

    expect(screen.getByText('Nearest · about 6 m')).toBeOnTheScreen();
    expect(getFirstDoorName()).toBe('Store room');
  });

  it('removes the highlight but keeps the order when the accuracy degrades', async () => {
    const { emitPosition } = await renderWithPositioning();

    await emitPosition(buildPosition(storeRoom, 30));

    expect(screen.queryByText(/Nearest/)).toBeNull();
    expect(getFirstDoorName()).toBe('Store room');
  });

  it('defers reordering until after a touch', async () => {
    const { emitPosition } = await renderWithPositioning();
    await fireEventAsync(screen.getByText('Store room'), 'touchStart');
    await emitPosition(buildPosition(entrance));
    await fireEventAsync(screen.getByText('Store room'), 'touchEnd');
    expect(getFirstDoorName()).toBe('Store room');

    await advanceTime(8000);

    expect(getFirstDoorName()).toBe('Entrance');
  });

  it('keeps the order during an unlock', async () => {
    const { api, emitPosition } = await renderWithPositioning();
    api.fail('openDoor', buildApiError(403, 'outside_window'));
    const sendResponse = api.delay('openDoor');
    await pressButton('Open Store room');

    await emitPosition(buildPosition(entrance));
    await advanceTime(9000);

    expect(getFirstDoorName()).toBe('Store room');
    await act(async () => sendResponse());
  });

  it('stops watching when the screen loses focus', async () => {
    const { adapters } = await renderHome();
    const stopWatching = jest.fn();
    jest.spyOn(adapters.location, 'watchPosition').mockReturnValue(stopWatching);
    await pressButton('Turn on');

    await pressButton('Account');

    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  it('keeps Open enabled when the permission is refused', async () => {
    await renderHome({}, { status: 'refused' });

    await pressButton('Turn on');

    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Open Entrance')).toBeEnabled();
  });

  it('resumes after the permission is granted in the system settings', async () => {
    const { phone, emitPosition } = await renderWithPositioning();
    await emitPosition({ status: 'refused' });
    await pressButton('Open settings');

    await phone.setAppState('active');

    expect(screen.getByText(/Nearest/)).toBeOnTheScreen();
  });
});
