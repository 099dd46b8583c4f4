import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildLitZone, emitZoneUpdate, renderZoneList } from '@/features/zones/test-utils';
import { buildApiError, buildDevice, buildEnergyReport, buildSite, buildZone } from '@dev/fake-api';

const office = buildLitZone({ name: 'Open office' });
const meetingRoom = buildLitZone({ name: 'Meeting room', occupancy: 'empty' });
const storeRoom = buildZone({
  name: 'Store room',
  lights: { count: 2, onCount: 0, level: 0 },
  offlineDeviceCount: 1,
});
const zones = [office, meetingRoom, storeRoom];

const findCard = (zone) => screen.findByRole('button', { name: new RegExp(zone.name) });
const getVisibleZones = () => zones.filter((zone) => screen.queryByText(zone.name));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T14:20:00+08:00') }));

describe('zone cards', () => {
  it('show the status, mode, occupancy and readings', async () => {
    await renderZoneList({ zones });

    const card = within(await findCard(office));

    for (const text of ['Lights on while occupied', 'Auto', 'Occupied', '62%', '24.6°', '496 lx']) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  it('count offline devices', async () => {
    await renderZoneList({ zones });

    expect(within(await findCard(storeRoom)).getByText('1 offline')).toBeOnTheScreen();
  });

  it('show the light level as unknown while every device is offline', async () => {
    await renderZoneList({ zones: [{ ...storeRoom, deviceCount: 2, offlineDeviceCount: 2 }] });

    expect(await screen.findByLabelText('Lights Unknown')).toBeOnTheScreen();
  });

  it('follow socket events', async () => {
    const { socket } = await renderZoneList({ zones });
    await screen.findByText('Off');

    await emitZoneUpdate(socket, storeRoom, { lights: { count: 2, onCount: 2, level: 100 } });

    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });

  it('count down to the switch-off', async () => {
    const status = {
      ...office.status,
      code: 'vacancy_countdown',
      until: '2027-03-01T14:21:35+08:00',
    };
    await renderZoneList({ zones: [buildLitZone({ status })] });
    await screen.findByText('Lights off in 2 min');

    await act(async () => jest.advanceTimersByTime(10_000));

    expect(screen.getByText('Lights off in 1 min')).toBeOnTheScreen();
  });

  it('open the zone', async () => {
    const { navigation } = await renderZoneList({ zones });

    fireEvent.press(await findCard(meetingRoom));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ZoneDetail',
      params: { zoneId: meetingRoom.id },
    });
  });
});

describe('the summary', () => {
  it("shows today's use, the savings and the occupied zones", async () => {
    const prepareApi = (api) => api.respond('getEnergy', () => buildEnergyReport());
    await renderZoneList({ zones }, { prepareApi });

    expect(await screen.findByText('60 kWh')).toBeOnTheScreen();
    expect(screen.getByText('40%')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  it('counts lit and occupied zones without a meter', async () => {
    await renderZoneList({ zones });

    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  it('does not count a pending device as online', async () => {
    await renderZoneList({ zones, devices: [buildDevice(), buildDevice({ state: 'pending' })] });

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    ['All 3', zones],
    ['Lit 2', [office, meetingRoom]],
    ['Occupied 1', [office]],
    ['Offline 1', [storeRoom]],
  ])('%s lists the matching zones', async (name, expectedZones) => {
    await renderZoneList({ zones });

    fireEvent.press(await screen.findByRole('radio', { name }));

    expect(getVisibleZones()).toEqual(expectedZones);
  });

  it('offer all zones when none matches', async () => {
    await renderZoneList({ zones: [storeRoom] });
    fireEvent.press(await screen.findByRole('radio', { name: 'Lit 0' }));
    expect(screen.getByText('All lights are off')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Show all zones' }));

    expect(getVisibleZones()).toEqual([storeRoom]);
  });
});

describe('states', () => {
  it('shows a skeleton while the zones load', async () => {
    await renderZoneList({ zones }, { prepareApi: (api) => api.delay('listZones') });
    await screen.findByText(buildSite().name);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('prompts for the first zone', async () => {
    await renderZoneList({ zones: [] });

    expect(await screen.findByText('Add your first zone')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add zone' })).toBeEnabled();
  });

  it('loads the zones on Retry after an error', async () => {
    const prepareApi = (api) => api.fail('listZones', buildApiError(500, 'error'));
    const { api } = await renderZoneList({ zones }, { prepareApi });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.restore('listZones');
    fireEvent.press(retryButton);

    expect(await findCard(office)).toBeOnTheScreen();
  });

  it('keeps the zones and disables adding while offline', async () => {
    const { phone } = await renderZoneList({ zones });
    await findCard(office);

    await phone.setHasNetwork(false);

    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add zone' })).toBeDisabled();
    expect(getVisibleZones()).toEqual(zones);
  });

  it('refetches on pull to refresh', async () => {
    const { api } = await renderZoneList({ zones: [office] });
    await findCard(office);
    api.data.zones.push(storeRoom);

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await findCard(storeRoom)).toBeOnTheScreen();
  });
});

it("opens the site's scenes from the header", async () => {
  const { navigation } = await renderZoneList({ zones });

  fireEvent.press(await screen.findByLabelText('Scenes'));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Scenes'));
});
