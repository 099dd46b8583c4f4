import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { buildLitZone, renderZoneDetail, renderZoneList } from '@/features/zones/test-utils';
import { buildDevice, SITE_ID } from '@dev/fake-api';

const READING_COUNT = 50;
const READING_INTERVAL_MS = 20;
const INITIAL_LUX = 496;

const zones = Array.from({ length: 200 }, () => buildLitZone({ lux: INITIAL_LUX }));
const devices = Array.from({ length: 200 }, () =>
  buildDevice({ zoneId: zones[0].id, type: 'lux', lastReading: { lux: INITIAL_LUX } }),
);
const recordRender = jest.fn();
const getRenderedIds = () => recordRender.mock.calls.map(([id]) => id);

/** Wraps a row in a Profiler, which reports renders of the row's list cell and of its subtree. */
function profileRow(modulePath, exportName, entityProp) {
  const rowModule = jest.requireActual(modulePath);
  const Row = rowModule[exportName];
  jest.replaceProperty(rowModule, exportName, (props) => (
    <Profiler id={props[entityProp].id} onRender={recordRender}>
      <Row {...props} />
    </Profiler>
  ));
}

function buildReadings(buildReading) {
  return Array.from({ length: READING_COUNT }, (_, index) => buildReading(index));
}

/** Emits one event per reading, for both the zone and the device at `rowIndex`. */
async function emitReadings(socket, readings) {
  for (const { rowIndex, lux } of readings) {
    await socket.emit('reading', {
      siteId: SITE_ID,
      readings: [{ deviceId: devices[rowIndex].id, kind: 'lux', value: lux }],
      zones: [{ zoneId: zones[rowIndex].id, temperatureC: zones[rowIndex].temperatureC, lux }],
    });
    await act(() => jest.advanceTimersByTimeAsync(READING_INTERVAL_MS));
  }
}

beforeAll(() => {
  profileRow('@/features/zones/components/zone-card', 'ZoneCard', 'zone');
  profileRow('@/features/devices/components/device-tile', 'DeviceTile', 'device');
});
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T14:20:00+08:00') }));

describe.each([
  ['the Zones tab with 200 zones', zones, () => renderZoneList({ zones, devices })],
  ['Zone detail with 200 devices', devices, () => renderZoneDetail(zones[0], { devices })],
])('%s', (_name, rows, renderList) => {
  const getRenderedIndexes = () =>
    getRenderedIds()
      .map((id) => rows.findIndex((row) => row.id === id))
      .filter((index) => index >= 0);

  async function renderSettledList() {
    const { socket } = await renderList();
    await screen.findAllByText(`${INITIAL_LUX} lx`);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(getRenderedIndexes()).toContain(5);
    recordRender.mockClear();
    return socket;
  }

  it('renders only the changed row, once per reading', async () => {
    const socket = await renderSettledList();
    const readings = buildReadings((index) => ({ rowIndex: index % 3, lux: index + 1 }));

    await emitReadings(socket, readings);

    expect(getRenderedIndexes()).toEqual(readings.map(({ rowIndex }) => rowIndex));
    expect(screen.getByText(`${READING_COUNT} lx`)).toBeOnTheScreen();
  });

  it.each([
    ['rows outside the viewport', (index) => ({ rowIndex: 150 + index, lux: index })],
    ['unchanged values', (index) => ({ rowIndex: index, lux: INITIAL_LUX })],
  ])('renders no row for readings of %s', async (_case, buildReading) => {
    const socket = await renderSettledList();

    await emitReadings(socket, buildReadings(buildReading));

    expect(getRenderedIndexes()).toEqual([]);
  });
});
