import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fireAccessibilityAction, fireLayout, firePan } from '@/components/ui/gesture-test-utils';
import { ConstantLightCard } from '@/features/automation/components/constant-light-card';
import {
  advancePastDebounce,
  getSwitch,
  getZoneUpdates,
  renderZoneCard,
} from '@/features/automation/test-utils';
import { buildLitZone } from '@/features/zones/test-utils';
import { buildApiError } from '@dev/fake-api';

jest.mock('expo-haptics');
// scheduleOnRN delivers a gesture's callbacks in a microtask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const getSlider = () => screen.getByRole('adjustable', { name: 'Light target' });

function renderCard(overrides = {}, sensorStates = ['online']) {
  const zone = buildLitZone({ luxTarget: 300, daylightHarvest: true, ...overrides });
  const sensors = sensorStates.map((state) => ({ type: 'lux', state }));
  return renderZoneCard(ConstantLightCard, zone, sensors);
}

async function toggleSwitch(name) {
  fireEvent.press(getSwitch(name));
  await advancePastDebounce();
}

it.each([
  ['Applies in Auto · 496 lx now', {}],
  ['Paused until the mode is Auto · 496 lx now', { mode: 'manual' }],
  ['No target · 496 lx now', { luxTarget: null }],
])('shows "%s"', async (text, overrides) => {
  await renderCard(overrides);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('starts with a target of 500 lx', async () => {
  const { api } = await renderCard({ luxTarget: null });

  await toggleSwitch('Constant light');

  expect(getZoneUpdates(api)).toEqual([{ luxTarget: 500 }]);
});

it('restores the previous target when switched off and on', async () => {
  const { api } = await renderCard();

  await toggleSwitch('Constant light');
  await toggleSwitch('Constant light');

  expect(getZoneUpdates(api)).toEqual([{ luxTarget: null }, { luxTarget: 300 }]);
});

it('saves the target at release', async () => {
  const { api } = await renderCard();
  await fireLayout(getSlider(), 200);

  await firePan('lux-pan', [{ x: 60 }, { x: 100 }]);

  await waitFor(() => expect(getZoneUpdates(api)).toEqual([{ luxTarget: 550 }]));
});

it('saves daylight harvesting', async () => {
  const { api } = await renderCard();

  await toggleSwitch('Daylight harvesting');

  expect(getZoneUpdates(api)).toEqual([{ daylightHarvest: false }]);
  expect(screen.getByText('The lamps stay at 30% or more')).toBeOnTheScreen();
});

it('rolls back and reports a failed save', async () => {
  const { api } = await renderCard();
  api.fail('updateZone', buildApiError(500, 'error'));
  const sendResponse = api.delay('updateZone');
  await fireAccessibilityAction(getSlider(), 'increment');
  await screen.findByText('350 lx');

  sendResponse();

  expect(await screen.findByText("Couldn't save the change")).toBeOnTheScreen();
  expect(await screen.findByText('300 lx')).toBeOnTheScreen();
});

it.each([
  [[], /needs a light sensor/],
  [['pending'], /hasn't connected yet/],
  [['offline'], /light sensor is offline/],
])('explains the sensor states %j and hides the reading', async (sensorStates, message) => {
  await renderCard({}, sensorStates);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/496/)).toBeNull();
});

it('shows no warning while one sensor is online', async () => {
  await renderCard({}, ['offline', 'online']);

  expect(screen.getByText(/496 lx now/)).toBeOnTheScreen();
  expect(screen.queryByText(/offline/)).toBeNull();
});
