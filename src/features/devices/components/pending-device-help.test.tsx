import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildDevice } from '@dev/fake-api';

import { PendingDeviceHelp } from './pending-device-help';

function renderHelp(state, elapsedMinutes) {
  const stateChangedAt = dayjs().subtract(elapsedMinutes, 'minutes').format();
  const device = buildDevice({ state, stateChangedAt });
  return renderScreen(<PendingDeviceHelp device={device} />, { data: { devices: [device] } });
}

test.each([
  ['pending', 4],
  ['online', 6],
])('a device that is %s for %i minutes has no help', async (state, elapsedMinutes) => {
  await renderHelp(state, elapsedMinutes);

  expect(screen.queryByText('Still not connected')).not.toBeOnTheScreen();
});

test('Retry restarts pairing after 5 minutes', async () => {
  const { api } = await renderHelp('pending', 5);

  await pressButton('Retry');

  expect(api.getRequests('pairDevice')).toHaveLength(1);
});
