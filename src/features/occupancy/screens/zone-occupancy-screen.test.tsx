import { screen, waitFor } from '@testing-library/react-native';

import { getSwitch, getZoneUpdates } from '@/features/automation/test-utils';
import { buildLitZone, renderZoneDetail } from '@/features/zones/test-utils';
import { pressButton, selectOption, toggleSwitch } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, buildZoneSuggestions, buildZoneTimeline, SITE_ID } from '@dev/fake-api';

import { ZoneOccupancyScreen } from './zone-occupancy-screen';

// Wednesday at the site, and still Tuesday in UTC.
jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(Date.parse('2027-02-03T06:20:00+07:00')));

const TIMELINE = buildZoneTimeline({
  date: '2027-02-03',
  occupied: {
    totalMinutes: 115,
    segments: [
      { startMinute: 60, endMinute: 120 },
      { startMinute: 125, endMinute: 180 },
    ],
  },
  lit: { totalMinutes: 130, segments: [{ startMinute: 60, endMinute: 190 }] },
});
const EMPTY_WINDOW = {
  days: [0, 1, 2, 3, 4, 5, 6],
  start: '21:00',
  end: '06:00',
  endsNextDay: true,
};
const SUGGESTIONS = {
  suggestedTimeoutMin: 15,
  timeoutOptions: [
    { timeoutMin: 10, litHours: 150.5, retriggerCount: 12 },
    { timeoutMin: 15, litHours: 156, retriggerCount: 1 },
  ],
  emptyWindows: [EMPTY_WINDOW],
};

async function renderOccupancy(suggestions = {}, zoneOverrides = {}) {
  const zone = buildLitZone(zoneOverrides);
  const navigation = { goBack: jest.fn(), navigate: jest.fn() };
  const params = { siteId: SITE_ID, zoneId: zone.id };
  const app = await renderScreen(
    <ZoneOccupancyScreen navigation={navigation} route={{ params }} />,
    {
      data: { zones: [zone] },
      prepareApi: (api) => {
        api.respond('getZoneTimeline', ({ query }) =>
          query.date ? buildZoneTimeline(query) : TIMELINE,
        );
        api.respond('getZoneSuggestions', () => buildZoneSuggestions(suggestions));
      },
    },
  );
  await screen.findByText(zone.occupancy === 'no_sensor' ? zone.name : 'Show the times');
  return { ...app, navigation, params };
}

it('opens from Zone detail', async () => {
  await renderZoneDetail(buildLitZone());

  await pressButton(/^Occupancy, /);

  expect(await screen.findByText('Suggestions')).toBeOnTheScreen();
});

it('shows the occupied, lit and lit-while-empty totals', async () => {
  await renderOccupancy();

  expect(screen.getByText('1 h 55 min')).toBeOnTheScreen();
  expect(screen.getByText('2 h 10 min')).toBeOnTheScreen();
  expect(screen.getByText('15 min')).toBeOnTheScreen();
});

it('describes the timeline in an accessibility label', async () => {
  await renderOccupancy();

  expect(screen.getByLabelText('Occupied: 01:00 – 03:00. Lit: 01:00 – 03:10')).toBeOnTheScreen();
});

it('lists the periods as text', async () => {
  await renderOccupancy();

  await pressButton('Show the times');

  expect(screen.getByText('01:00 – 03:00')).toBeOnTheScreen();
});

it('disables Next day on the current day', async () => {
  await renderOccupancy();

  expect(screen.getByLabelText('Next day')).toBeDisabled();
});

it('requests the previous day in site time', async () => {
  const { api } = await renderOccupancy();

  await pressButton('Previous day');

  expect(await screen.findByText('No motion or light was recorded.')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(api.getRequests('getZoneTimeline').at(-1).query).toEqual({ date: '2027-02-02' });
});

it('retries a failed timeline request', async () => {
  const { api } = await renderOccupancy();
  api.fail('getZoneTimeline', buildApiError(400, 'error'));
  await pressButton('Previous day');
  await screen.findByText('Retry');
  api.restore('getZoneTimeline');

  await pressButton('Retry');

  expect(await screen.findByText('No motion or light was recorded.')).toBeOnTheScreen();
});

it('marks the current and the suggested timeout in the comparison', async () => {
  await renderOccupancy(SUGGESTIONS);

  expect(
    await screen.findByLabelText('10 min, Current. Lights on: 150.5 h. Off too soon: 12 times.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^15 min, Best/)).toBeOnTheScreen();
});

it('applies the suggested timeout', async () => {
  const { api } = await renderOccupancy(SUGGESTIONS);

  await pressButton('Apply 15 min');

  expect(await screen.findByText('15 min is the best timeout')).toBeOnTheScreen();
  expect(getZoneUpdates(api)).toEqual([{ vacancyTimeoutMin: 15 }]);
});

it.each([
  ['Off', 'off'],
  ['Anti-theft', 'antitheft'],
])('applies an empty window as an %s schedule', async (label, targetMode) => {
  const { api } = await renderOccupancy({ emptyWindows: [EMPTY_WINDOW] });
  await selectOption(label);
  api.restore('getZoneSuggestions');

  await pressButton(`Apply ${label} schedule`);

  expect(await screen.findByText('Nothing to suggest')).toBeOnTheScreen();
  expect(api.data.schedules).toMatchObject([{ ...EMPTY_WINDOW, targetMode }]);
});

it('shows progress below minHistoryDays', async () => {
  await renderOccupancy({ historyDays: 3 });

  expect(await screen.findByRole('progressbar', { name: '3 of 7 days' })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to suggest')).toBeNull();
});

it('saves learnFromOccupancy', async () => {
  const { api } = await renderOccupancy();

  await toggleSwitch('Learn from occupancy');

  await waitFor(() => expect(getZoneUpdates(api)).toEqual([{ learnFromOccupancy: true }]));
});

it('disables every mutation while offline', async () => {
  const { phone } = await renderOccupancy(SUGGESTIONS);

  await phone.setHasNetwork(false);

  expect(await screen.findByRole('button', { name: 'Apply 15 min' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Apply Off schedule' })).toBeDisabled();
  expect(getSwitch('Learn from occupancy')).toBeDisabled();
});

it('offers to add a missing motion sensor', async () => {
  const { navigation, params } = await renderOccupancy({}, { occupancy: 'no_sensor' });

  await pressButton('Add sensor');

  expect(navigation.navigate).toHaveBeenCalledWith('AddDevice', params);
});
