import { act, screen } from '@testing-library/react-native';

import { DoorList } from '@/features/access/components/door-list';
import { emitCommandUpdate, waitForCommand } from '@/features/commands/test-utils';
import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildAccessEvent, buildApiError, buildDoor, SITE_ID } from '@dev/fake-api';

const door = buildDoor();
const OPEN_LABEL = 'Open Main entrance';
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getOpenButton = () => screen.getByRole('button', { name: OPEN_LABEL });

async function renderDoor(overrides) {
  const app = await renderScreen(<DoorList siteId={SITE_ID} onOpenLog={jest.fn()} />, {
    data: { doors: [{ ...door, ...overrides }] },
  });
  await screen.findByText('No entries yet');
  return app;
}

async function requestUnlock() {
  const app = await renderDoor();
  await pressButton(OPEN_LABEL);
  await waitForCommand(app.api);
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-04T14:20:00+07:00') }));

describe('unlocking', () => {
  it('shows Unlocked only after the gateway confirms', async () => {
    const app = await requestUnlock();
    expect(await screen.findByRole('button', { name: 'Opening Main entrance' })).toBeDisabled();
    expect(screen.queryByText('Unlocked')).toBeNull();

    await emitCommandUpdate(app, { status: 'done' });

    expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
  });

  it('counts down to the relock', async () => {
    await emitCommandUpdate(await requestUnlock(), { status: 'done' });
    await screen.findByText('Locks again in 5 s');
    await screen.findByText('Locks again in 4 s');

    await advanceTime(4000);

    expect(screen.getByText(/^Locked · opened/)).toBeOnTheScreen();
    expect(getOpenButton()).toBeEnabled();
  });

  it.each([
    ['expired', 'The door did not respond'],
    ['failed', 'The door did not unlock'],
  ])('reports a command with status %s', async (status, expectedText) => {
    await emitCommandUpdate(await requestUnlock(), { status });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: OPEN_LABEL })).toBeEnabled();
  });

  it('shows the reason for a refusal', async () => {
    const { api } = await renderDoor();
    api.fail('openDoor', buildApiError(403, 'outside_window'));

    await pressButton(OPEN_LABEL);

    expect(await screen.findByText('Outside the permitted hours')).toBeOnTheScreen();
  });

  it('stops polling without a toast when the query client is cleared', async () => {
    const { api, queryClient } = await requestUnlock();

    await act(async () => queryClient.clear());
    await advanceTime(5000);

    expect(api.getRequests('getCommand')).toEqual([]);
    expect(screen.queryByText("That didn't work")).toBeNull();
  });

  it('is disabled while the app is offline', async () => {
    const { socket } = await renderDoor();

    await socket.disconnect();

    expect(getOpenButton()).toBeDisabled();
  });

  it.each([
    ['offline', 'Offline'],
    ['pending', 'Waiting to connect'],
  ])('is disabled while the door is %s', async (state, expectedText) => {
    await renderDoor({ state });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getOpenButton()).toBeDisabled();
  });
});

describe('door:state', () => {
  it.each([
    [{ open: true }, 'Standing open'],
    [{ locked: false }, 'Unlocked'],
    [{ state: 'removed' }, 'No doors yet'],
  ])('applies %j', async (changes, expectedText) => {
    const { socket } = await renderDoor();

    await socket.emit('door:state', { ...door, revision: 2, ...changes });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('ignores a lower revision', async () => {
    const { socket } = await renderDoor({ revision: 5 });

    await socket.emit('door:state', { ...door, revision: 4, locked: false });
    await advanceTime(0);

    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  it('fetches an unknown door', async () => {
    const { api, socket } = await renderDoor();
    const newDoor = buildDoor({ name: 'Loading bay' });
    api.data.doors.push(newDoor);

    await socket.emit('door:state', newDoor);

    expect(await screen.findByText('Loading bay')).toBeOnTheScreen();
  });
});

it('shows a forced opening on the card and under Latest', async () => {
  const { socket } = await renderDoor();

  await socket.emit(
    'access:event',
    buildAccessEvent({ deviceId: door.id, result: 'forced', personName: null }),
  );

  expect(await screen.findByText('Forced open at 14:02')).toBeOnTheScreen();
  expect(await screen.findByText('No unlock · 14:02')).toBeOnTheScreen();
});
