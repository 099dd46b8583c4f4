import { screen } from '@testing-library/react-native';

import { waitForCommand } from '@/features/commands/test-utils';
import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildZone } from '@dev/fake-api';

import { AntitheftNotice } from './antitheft-notice';

it('arms a zone that an authorised entry disarmed', async () => {
  const zone = buildZone({ disarmedAt: '2027-03-05T21:04:00+08:00' });
  const { api } = await renderScreen(<AntitheftNotice zone={zone} />, { data: { zones: [zone] } });
  expect(screen.getByText(/authorised entry at 21:04/)).toBeOnTheScreen();

  await pressButton('Arm now');

  expect(await waitForCommand(api)).toMatchObject({ action: 'mode', value: { mode: 'antitheft' } });
});

it('warns that an armed zone has no motion sensor', async () => {
  await renderScreen(<AntitheftNotice zone={buildZone({ mode: 'antitheft' })} />);

  expect(screen.getByText(/can't notice an intruder/)).toBeOnTheScreen();
});
