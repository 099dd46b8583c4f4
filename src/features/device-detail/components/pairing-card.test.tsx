import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { PairingCard } from '@/features/device-detail/components/pairing-card';
import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildDevice } from '@dev/fake-api';

function renderCard(elapsedMinutes) {
  const stateChangedAt = dayjs().subtract(elapsedMinutes, 'minutes').format();
  const device = buildDevice({ state: 'pending', stateChangedAt });
  return renderScreen(<PairingCard device={device} />, { data: { devices: [device] } });
}

test('explains pairing, without Retry, before the timeout', async () => {
  await renderCard(4);

  expect(screen.getByText(/put it in pairing mode/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

test('Retry restarts pairing after 5 minutes', async () => {
  const { api } = await renderCard(5);

  await pressButton('Retry');

  expect(api.getRequests('pairDevice')).toHaveLength(1);
});
