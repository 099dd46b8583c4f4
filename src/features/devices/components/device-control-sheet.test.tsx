import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fireAccessibilityAction } from '@/components/ui/gesture-test-utils';
import { emitCommandUpdate, waitForCommand } from '@/features/commands/test-utils';
import { DeviceGrid } from '@/features/devices/components/device-grid';
import { renderScreen } from '@/lib/test-utils';
import { buildDevice, SITE_ID } from '@dev/fake-api';

const zoneId = 'zone-0';
const light = buildDevice({ zoneId, lastReading: { on: true, level: 62 } });
const otherLight = buildDevice({ zoneId, name: 'Window row' });

const getDimmer = () => screen.getByRole('adjustable', { name: 'Brightness' });

async function openSheet(overrides = {}) {
  const app = await renderScreen(<DeviceGrid siteId={SITE_ID} zoneId={zoneId} header={null} />, {
    data: { devices: [{ ...light, ...overrides }, otherLight] },
  });
  fireEvent.press(await screen.findByText(light.name));
  await screen.findByRole('adjustable');
  return app;
}

beforeEach(() => jest.useFakeTimers());

test('the dimmer sends a level to its light only', async () => {
  const { api } = await openSheet();

  await fireAccessibilityAction(getDimmer(), 'increment');

  expect(await waitForCommand(api)).toMatchObject({
    deviceId: light.id,
    zoneId: null,
    action: 'dim',
    value: { level: 72 },
  });
});

test('the dimmer rolls back when the command expires', async () => {
  const app = await openSheet();
  await fireAccessibilityAction(getDimmer(), 'increment');
  await waitFor(() => expect(getDimmer()).toHaveAccessibilityValue({ now: 72 }));

  await emitCommandUpdate(app, { status: 'expired' });

  await waitFor(() => expect(getDimmer()).toHaveAccessibilityValue({ now: 62 }));
});

test('the dimmer of a light that is off is at 0', async () => {
  await openSheet({ lastReading: { on: false, level: 62 } });

  expect(getDimmer()).toHaveAccessibilityValue({ now: 0 });
});

test("a command in flight makes its light's tile and sheet busy, and no other light", async () => {
  await openSheet();

  fireEvent.press(screen.getAllByRole('switch', { name: light.name }).at(-1));

  const busySwitches = await screen.findAllByRole('switch', {
    busy: true,
    includeHiddenElements: true,
  });
  expect(busySwitches).toHaveLength(2);
  busySwitches.forEach((busySwitch) => expect(busySwitch).toHaveAccessibleName(light.name));
});

test('an offline light has a disabled dimmer and advice', async () => {
  await openSheet({ state: 'offline' });

  expect(getDimmer()).toBeDisabled();
  expect(screen.getByText(/Check its power or battery/)).toBeOnTheScreen();
});

test('the sheet closes when its light is removed', async () => {
  const { socket } = await openSheet();

  await socket.emit('device:state', {
    siteId: SITE_ID,
    devices: [{ ...light, state: 'removed', revision: 2 }],
  });

  await waitFor(() => expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen());
});
