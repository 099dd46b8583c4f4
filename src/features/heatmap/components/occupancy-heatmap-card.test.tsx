/** @jest-environment ./dev/jest/skia-environment.js */
import { Circle } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { fireLayout, fireTap } from '@/components/ui/gesture-test-utils';
import { pressButton, selectOption } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, buildOccupancyHeatmap, buildZone, SITE_ID } from '@dev/fake-api';

import { OccupancyHeatmapCard } from './occupancy-heatmap-card';

const OFFICE = buildZone({ name: 'Open office', occupancy: 'empty' });
const CORRIDOR = buildZone({ name: 'Corridor', occupancy: 'no_sensor' });
const COLUMN_WIDTH = 10;
const ROW_HEIGHT = 18;

/** Sunday has no data, and only Tuesday 10:00 is occupied. */
const HEATMAP = buildOccupancyHeatmap((weekday, hour) => {
  if (weekday === 0) {
    return null;
  }
  return weekday === 2 && hour === 10 ? 0.75 : 0;
});

function respondWithHeatmap(api) {
  api.respond('getOccupancyHeatmap', ({ query }) =>
    query.zoneId === OFFICE.id ? buildOccupancyHeatmap(() => 0) : HEATMAP,
  );
}

function renderCard({ zones = [OFFICE, CORRIDOR], props = {}, ...options } = {}) {
  return renderScreen(<OccupancyHeatmapCard siteId={SITE_ID} period="week" {...props} />, {
    data: { zones },
    prepareApi: respondWithHeatmap,
    ...options,
  });
}

async function renderPlot() {
  await renderCard();
  await fireLayout(await screen.findByRole('adjustable'), 24 * COLUMN_WIDTH);
}

test("names the period's busiest hour", async () => {
  await renderCard({ props: { period: 'month' } });

  expect(await screen.findByText("Month's peak: Tue 10:00–11:00")).toBeOnTheScreen();
});

test('the legend ends at the peak share, rounded up', async () => {
  await renderCard();

  expect(
    await screen.findByText('80% of the hour', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('the legend omits "No data" when every hour has data', async () => {
  await renderCard({
    prepareApi: (api) => api.respond('getOccupancyHeatmap', () => buildOccupancyHeatmap(() => 0.5)),
  });
  await screen.findByRole('adjustable');

  expect(screen.queryByText('No data', { includeHiddenElements: true })).toBeNull();
});

test('a day requests its week', async () => {
  const { api } = await renderCard({ props: { period: 'day', date: '2027-01-05' } });
  await screen.findByText(/^Week's peak/);

  expect(api.getRequests('getOccupancyHeatmap')[0].query).toEqual({
    period: 'week',
    date: '2027-01-05',
  });
});

test.each([
  [0, 0, 'Mon 00:00–01:00', '0% occupied'],
  [1, 10, 'Tue 10:00–11:00', '75% occupied'],
  [6, 22, 'Sun 22:00–23:00', 'No data'],
])('a tap on row %d, column %d shows %s, %s', async (row, column, title, valueText) => {
  await renderPlot();

  await fireTap('heatmap-tap', { x: column * COLUMN_WIDTH + 1, y: row * ROW_HEIGHT + 1 });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(valueText)).toBeOnTheScreen();
});

test('only hours without data are drawn as dots', async () => {
  await renderPlot();

  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(24);
});

test('summarises each weekday for screen readers', async () => {
  await renderCard();

  expect(await screen.findByLabelText('Monday: No movement recorded')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday: Busiest at 10:00, 75% occupied')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday: No data')).toBeOnTheScreen();
});

test('filters by the zones that have a motion sensor', async () => {
  await renderCard();

  await pressButton('Zone: All zones');
  expect(screen.queryByRole('radio', { name: 'Corridor' })).toBeNull();
  await selectOption('Open office');

  expect(await screen.findByText('No movement recorded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Zone: Open office' })).toBeOnTheScreen();
});

test.each([
  ['No motion sensors', CORRIDOR],
  ['No occupancy data', OFFICE],
])('explains an empty heatmap: %s', async (title, zone) => {
  await renderCard({ zones: [zone], prepareApi: undefined });

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test('Retry reloads after a failed request', async () => {
  const { api } = await renderCard({
    prepareApi: (fakeApi) => fakeApi.fail('getOccupancyHeatmap', buildApiError(500, 'error')),
  });
  await screen.findByRole('button', { name: 'Retry' });

  respondWithHeatmap(api);
  await pressButton('Retry');

  expect(await screen.findByText(/^Week's peak/)).toBeOnTheScreen();
});

test('says that an uncached heatmap loads on reconnection', async () => {
  await renderCard({ hasNetwork: false });

  expect(await screen.findByText(/It loads when you reconnect/)).toBeOnTheScreen();
});
