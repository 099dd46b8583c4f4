import { act, screen } from '@testing-library/react-native';

import { STREAM_TIMEOUT_MS } from '@/features/cameras/hooks/use-stream-player';
import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { getMountedPlayers } from '@dev/jest/expo-video';

import { LiveView } from './live-view';

const STREAM_URL = 'http://camera.example.com/live.m3u8';

const getPlayer = () => getMountedPlayers()[0];
const emitPlayerEvent = (name, payload) => act(async () => getPlayer().emit(name, payload));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderConnectingView() {
  const app = await renderScreen(<LiveView streamUrl={STREAM_URL} isActive />);
  await screen.findByText('Connecting…');
  return app;
}

async function renderLiveView() {
  const app = await renderConnectingView();
  await emitPlayerEvent('statusChange', { status: 'readyToPlay' });
  return app;
}

beforeEach(() => jest.useFakeTimers());

test('a ready stream plays muted with the Live badge', async () => {
  await renderLiveView();

  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(getPlayer()).toMatchObject({ source: STREAM_URL, playing: true, muted: true });
});

test('the sound button unmutes the player', async () => {
  await renderLiveView();

  await pressButton('Turn sound on');

  expect(getPlayer().muted).toBe(false);
  expect(screen.getByLabelText('Turn sound off')).toBeOnTheScreen();
});

test('a player error shows "Camera unavailable" and releases the player', async () => {
  await renderConnectingView();

  await emitPlayerEvent('statusChange', { status: 'error' });

  expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
  expect(getMountedPlayers()).toEqual([]);
});

test.each([
  ['never responds', renderConnectingView],
  ['stalls', renderLiveView],
])('a stream that %s times out', async (_description, renderView) => {
  await renderView();

  await advanceTime(STREAM_TIMEOUT_MS);

  expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
});

test('playback progress restarts the timeout', async () => {
  await renderLiveView();
  await advanceTime(STREAM_TIMEOUT_MS - 1000);

  await emitPlayerEvent('timeUpdate', { currentTime: 1 });
  await advanceTime(STREAM_TIMEOUT_MS - 1000);

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a time update with an unchanged position does not restart the timeout', async () => {
  await renderLiveView();
  await advanceTime(STREAM_TIMEOUT_MS - 1000);

  await emitPlayerEvent('timeUpdate', { currentTime: 0 });
  await advanceTime(1000);

  expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
});

test('Retry connects again', async () => {
  await renderConnectingView();
  await emitPlayerEvent('statusChange', { status: 'error' });

  await pressButton('Retry');
  await emitPlayerEvent('statusChange', { status: 'readyToPlay' });

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a stream that is paused in full screen does not time out', async () => {
  await renderLiveView();

  await pressButton('Full screen');
  await advanceTime(STREAM_TIMEOUT_MS);

  expect(getMountedPlayers()).toMatchObject([{ isFullscreen: true }]);
});

test('the stream reconnects after a background period instead of timing out', async () => {
  const { phone } = await renderLiveView();
  await phone.setAppState('background');
  await advanceTime(STREAM_TIMEOUT_MS);

  await phone.setAppState('active');

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});
