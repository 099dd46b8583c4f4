import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fireLayout, fireTap } from '@/components/ui/gesture-test-utils';
import { VacancyTimeoutCard } from '@/features/automation/components/vacancy-timeout-card';
import {
  advancePastDebounce,
  getZoneUpdates,
  renderZoneCard,
} from '@/features/automation/test-utils';
import { buildLitZone } from '@/features/zones/test-utils';
import { buildApiError } from '@dev/fake-api';

jest.mock('expo-haptics');
// scheduleOnRN delivers a gesture's callbacks in a microtask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const getSlider = () => screen.getByRole('adjustable', { name: 'Vacancy timeout' });

function renderCard(devices = [{ type: 'pir' }]) {
  return renderZoneCard(VacancyTimeoutCard, buildLitZone({ vacancyTimeoutMin: 10 }), devices);
}

it('saves a preset', async () => {
  const { api } = await renderCard();

  fireEvent.press(screen.getByText('30 min'));

  await waitFor(() => expect(getZoneUpdates(api)).toEqual([{ vacancyTimeoutMin: 30 }]));
});

it('merges rapid steps into one request', async () => {
  const { api } = await renderCard();

  fireEvent.press(screen.getByLabelText('Decrease Vacancy timeout'));
  fireEvent.press(screen.getByLabelText('Decrease Vacancy timeout'));
  await advancePastDebounce();

  expect(getZoneUpdates(api)).toEqual([{ vacancyTimeoutMin: 8 }]);
});

it.each([
  [0, 1],
  [200, 120],
])('saves a tap at x = %d as %d minutes', async (x, vacancyTimeoutMin) => {
  const { api } = await renderCard();
  await fireLayout(getSlider(), 200);

  await fireTap('vacancy-tap', { x });

  await waitFor(() => expect(getZoneUpdates(api)).toEqual([{ vacancyTimeoutMin }]));
});

it('rolls back and reports a failed save', async () => {
  const { api } = await renderCard();
  api.fail('updateZone', buildApiError(500, 'error'));

  fireEvent.press(screen.getByText('30 min'));

  expect(await screen.findByText("Couldn't save the change")).toBeOnTheScreen();
  await waitFor(() => expect(getSlider()).toHaveAccessibilityValue({ now: 10 }));
});

it('is disabled while the app is offline', async () => {
  const { phone } = await renderCard();

  await phone.setHasNetwork(false);

  expect(getSlider()).toBeDisabled();
});

it('offers to add a missing motion sensor', async () => {
  await renderCard([{ type: 'lux' }]);

  expect(screen.getByText(/needs a motion sensor/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add sensor' })).toBeEnabled();
});
