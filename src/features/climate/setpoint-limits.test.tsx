import { screen } from '@testing-library/react-native';

import { fireTap } from '@/components/ui/gesture-test-utils';
import { AirconCard } from '@/features/climate/components/aircon-card';
import { waitForCommand } from '@/features/commands/test-utils';
import { selectOption } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildEnergyPolicy, buildSite, buildZone } from '@dev/fake-api';

jest.mock('expo-haptics');
// scheduleOnRN delivers a gesture's callbacks in a microtask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const RING_POINT_18_C = { x: 14, y: 102 };

async function renderCard(setpointC) {
  const aircon = { count: 1, onCount: 1, isEco: false, ecoSetpointC: 28 };
  const energyPolicy = buildEnergyPolicy({ minCoolingSetpointC: 23, maxHeatingSetpointC: 21 });
  const app = await renderScreen(<AirconCard zone={buildZone({ aircon, setpointC })} />, {
    data: { sites: [buildSite({ energyPolicy })] },
  });
  await screen.findByText('Energy policy: no lower than 23°');
  return app;
}

it('disables the stepper at the cooling limit', async () => {
  await renderCard(23);

  expect(screen.getByLabelText('Decrease Temperature')).toBeDisabled();
});

it('clamps the dial to the cooling limit', async () => {
  const { api } = await renderCard(26);

  await fireTap('dial-tap', RING_POINT_18_C);

  expect((await waitForCommand(api)).value).toEqual({ setpointC: 23 });
});

it('clamps the setpoint to the heating limit when the mode changes', async () => {
  const { api } = await renderCard(26);

  await selectOption('Heat');

  expect((await waitForCommand(api)).value).toEqual({ airconMode: 'heat', setpointC: 21 });
  expect(screen.getByText('Energy policy: no higher than 21°')).toBeOnTheScreen();
});
