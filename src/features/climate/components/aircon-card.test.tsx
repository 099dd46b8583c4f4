import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fireAccessibilityAction, firePan, fireTap } from '@/components/ui/gesture-test-utils';
import { advancePastDebounce, getSwitch, renderZoneCard } from '@/features/automation/test-utils';
import { AirconCard } from '@/features/climate/components/aircon-card';
import { emitCommandUpdate, waitForCommand } from '@/features/commands/test-utils';
import { buildLitZone, emitZoneUpdate } from '@/features/zones/test-utils';

jest.mock('expo-haptics');
// scheduleOnRN delivers a gesture's callbacks in a microtask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const RING_LEFT = { x: 14, y: 102 };
const RING_TOP = { x: 102, y: 14 };
const DIAL_CENTER = { x: 102, y: 102 };
const aircon = { count: 2, onCount: 2, isEco: false, ecoSetpointC: 26 };
const zone = buildLitZone({ aircon, setpointC: 24, airconMode: 'cool', fanMode: 'auto' });

const renderCard = (overrides, devices) =>
  renderZoneCard(AirconCard, { ...zone, ...overrides }, devices);
const buildOfflineUnit = (name) => ({ type: 'aircon', state: 'offline', name });
const getDial = () => screen.getByRole('adjustable', { name: 'Temperature' });
const getSentValues = (api) => api.getRequests('createCommand').map(({ body }) => body.value);
const pressIncrease = () => fireEvent.press(screen.getByLabelText('Increase Temperature'));

it('is hidden in a zone without air-con', async () => {
  await renderCard({ aircon: { ...aircon, count: 0, onCount: 0 } });

  expect(screen.queryByText('Air-con')).toBeNull();
});

it('shows the setpoint, the room temperature and active eco', async () => {
  await renderCard({ aircon: { ...aircon, isEco: true } });

  expect(screen.getByText('24°')).toBeOnTheScreen();
  expect(screen.getByText('Room 24.6°')).toBeOnTheScreen();
  expect(screen.getByText('Eco 26°')).toBeOnTheScreen();
});

it.each([
  [0, 'on'],
  [1, 'off'],
])('with %d units on, the switch sends "%s"', async (onCount, action) => {
  const { api } = await renderCard({ aircon: { ...aircon, onCount } });

  fireEvent.press(getSwitch('Air-con'));

  expect(await waitForCommand(api)).toMatchObject({ action, value: { deviceType: 'aircon' } });
});

describe('dial', () => {
  it('sends one command, with the setpoint at release', async () => {
    const { api } = await renderCard();

    await firePan('dial-pan', [RING_TOP, RING_LEFT]);

    expect(await waitForCommand(api)).toMatchObject({ zoneId: zone.id, action: 'setpoint' });
    expect(getSentValues(api)).toEqual([{ setpointC: 18 }]);
  });

  it('sends nothing when the system cancels a drag', async () => {
    const { api } = await renderCard();

    await firePan('dial-pan', [RING_TOP, RING_LEFT], State.CANCELLED);

    expect(screen.getByText('24°')).toBeOnTheScreen();
    expect(getSentValues(api)).toEqual([]);
  });

  it.each(['dial-pan', 'dial-tap'])('fails %s only for a touch off the ring', async (testId) => {
    await renderCard();
    const { onTouchesDown } = getByGestureTestId(testId).handlers;
    const manager = { fail: jest.fn() };

    onTouchesDown({ allTouches: [RING_TOP] }, manager);
    expect(manager.fail).not.toHaveBeenCalled();

    onTouchesDown({ allTouches: [DIAL_CENTER] }, manager);
    expect(manager.fail).toHaveBeenCalled();
  });

  it("merges a screen reader's adjustments into one command", async () => {
    const { api } = await renderCard();

    await fireAccessibilityAction(getDial(), 'decrement');
    await fireAccessibilityAction(getDial(), 'decrement');
    await advancePastDebounce();

    expect(getSentValues(api)).toEqual([{ setpointC: 22 }]);
  });
});

describe('steppers', () => {
  it('merges rapid presses into one command', async () => {
    const { api } = await renderCard();

    pressIncrease();
    pressIncrease();
    expect(screen.getByText('26°')).toBeOnTheScreen();
    await advancePastDebounce();

    expect(getSentValues(api)).toEqual([{ setpointC: 26 }]);
  });

  it('sends an unsent setpoint together with a new mode', async () => {
    const { api } = await renderCard();

    pressIncrease();
    fireEvent.press(screen.getByText('Heat'));
    await advancePastDebounce();

    expect(getSentValues(api)).toEqual([{ setpointC: 25, airconMode: 'heat' }]);
  });

  it('sends an unsent setpoint when the card unmounts', async () => {
    const { api } = await renderCard();

    pressIncrease();
    await screen.unmountAsync();
    await advancePastDebounce();

    expect(getSentValues(api)).toEqual([{ setpointC: 25 }]);
  });

  it('sends an unsent setpoint when the app enters the background', async () => {
    const { api, phone } = await renderCard();

    pressIncrease();
    await phone.setAppState('background');

    expect(getSentValues(api)).toEqual([{ setpointC: 25 }]);
  });

  it.each([
    [16, 'Decrease Temperature'],
    [30, 'Increase Temperature'],
  ])('at %d °C, disables "%s"', async (setpointC, label) => {
    await renderCard({ setpointC });

    expect(screen.getByLabelText(label)).toBeDisabled();
  });
});

describe('command in flight', () => {
  async function requestSetpoint() {
    const app = await renderCard();
    await fireTap('dial-tap', RING_LEFT);
    await screen.findByText('Sending…');
    return app;
  }

  it('shows the requested setpoint on a busy dial', async () => {
    await requestSetpoint();

    expect(getDial()).toBeBusy();
    expect(getDial()).toHaveAccessibilityValue({ now: 18 });
  });

  it('keeps the setpoint once it is confirmed', async () => {
    const app = await requestSetpoint();

    await emitZoneUpdate(app.socket, zone, { setpointC: 18 });
    await emitCommandUpdate(app, { status: 'done' });

    await waitFor(() => expect(getDial()).not.toBeBusy());
    expect(getDial()).toHaveAccessibilityValue({ now: 18 });
  });

  it('rolls back and reports an expired command', async () => {
    const app = await requestSetpoint();

    await emitCommandUpdate(app, { status: 'expired' });

    expect(await screen.findByText('Device did not respond')).toBeOnTheScreen();
    expect(await screen.findByText('24°')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('names an offline unit and still controls the others', async () => {
    await renderCard({}, [buildOfflineUnit('East unit')]);

    expect(screen.getByText(/East unit is offline/)).toBeOnTheScreen();
    expect(getDial()).toBeEnabled();
  });

  it('disables the controls when every unit is offline', async () => {
    await renderCard({}, ['East unit', 'West unit'].map(buildOfflineUnit));

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(getDial()).toBeDisabled();
  });

  it('disables the controls when the app is offline', async () => {
    const { phone } = await renderCard();

    await phone.setHasNetwork(false);

    expect(getDial()).toBeDisabled();
    expect(getSwitch('Air-con')).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'High' })).toBeDisabled();
  });
});
