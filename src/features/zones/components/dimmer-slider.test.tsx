import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { State } from 'react-native-gesture-handler';

import {
  fireAccessibilityAction,
  fireLayout,
  firePan,
  fireTap,
} from '@/components/ui/gesture-test-utils';
import { emitCommandUpdate, waitForCommand } from '@/features/commands/test-utils';
import { buildLitZone, emitZoneUpdate, renderZoneDetail } from '@/features/zones/test-utils';

jest.mock('expo-haptics');
// scheduleOnRN delivers a gesture's callbacks in a microtask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const TRACK_WIDTH = 200;
const zone = buildLitZone();

const getSlider = () => screen.getByRole('adjustable', { name: 'Brightness' });

async function renderSlider() {
  const app = await renderZoneDetail(zone);
  await fireLayout(getSlider(), TRACK_WIDTH);
  return app;
}

function dragSlider(positions, finalState = State.END) {
  const points = positions.map((x) => ({ x }));
  return firePan('dimmer-pan', points, finalState);
}

beforeEach(() => jest.clearAllMocks());

it('sends one command, with the level at release', async () => {
  const { api } = await renderSlider();

  await dragSlider([120, 100, 80]);

  expect(await waitForCommand(api)).toMatchObject({ action: 'dim', value: { level: 40 } });
  expect(api.getRequests('createCommand')).toHaveLength(1);
});

it.each([
  [-30, 0],
  [TRACK_WIDTH + 30, 100],
])('clamps a release at x = %d to level %d', async (x, level) => {
  const { api } = await renderSlider();

  await dragSlider([x]);

  expect((await waitForCommand(api)).value).toEqual({ level });
});

it('plays a haptic each time a drag crosses a multiple of 10', async () => {
  await renderSlider();

  await dragSlider([130, 138, 142, 150, 162]);

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
});

it('sends nothing when the system cancels a drag', async () => {
  const { api } = await renderSlider();

  await dragSlider([100, 80], State.CANCELLED);

  expect(screen.getByText('62%')).toBeOnTheScreen();
  expect(api.getRequests('createCommand')).toEqual([]);
});

it('rounds a tap to a multiple of 5', async () => {
  const { api } = await renderSlider();

  await fireTap('dimmer-tap', { x: 53 });

  expect((await waitForCommand(api)).value).toEqual({ level: 25 });
});

it.each([
  ['increment', 72],
  ['decrement', 52],
])('handles the screen reader action %s', async (actionName, level) => {
  const { api } = await renderSlider();

  await fireAccessibilityAction(getSlider(), actionName);

  expect((await waitForCommand(api)).value).toEqual({ level });
});

it('ignores screen reader actions while offline', async () => {
  const { api, socket } = await renderSlider();
  await socket.disconnect();

  await fireAccessibilityAction(getSlider(), 'increment');

  expect(api.getRequests('createCommand')).toEqual([]);
});

it('shows the requested level while the command is in flight', async () => {
  await renderSlider();

  await dragSlider([80]);

  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  expect(getSlider()).toBeBusy();
  expect(getSlider()).toHaveAccessibilityValue({ now: 40 });
});

it('shows the confirmed level once the command is done', async () => {
  const app = await renderSlider();
  await dragSlider([80]);

  await emitZoneUpdate(app.socket, zone, { lights: { count: 8, onCount: 8, level: 40 } });
  await emitCommandUpdate(app, { status: 'done' });

  expect(await screen.findByText('8 of 8 on')).toBeOnTheScreen();
  expect(getSlider()).toHaveAccessibilityValue({ now: 40 });
});

it('returns to the confirmed level when the command expires', async () => {
  const app = await renderSlider();
  await dragSlider([80]);
  await screen.findByText('Sending…');

  await emitCommandUpdate(app, { status: 'expired' });

  await waitFor(() => expect(getSlider()).toHaveAccessibilityValue({ now: 62 }));
});
