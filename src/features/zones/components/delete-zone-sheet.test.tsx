import { fireEvent, screen } from '@testing-library/react-native';

import { buildLitZone, renderZoneDetail } from '@/features/zones/test-utils';
import { pressButton, selectOption } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, buildDevice, buildSchedule, buildZone } from '@dev/fake-api';

import { DeleteZoneSheet } from './delete-zone-sheet';

jest.useFakeTimers();

const zone = buildLitZone({ deviceCount: 2 });
const devices = [
  buildDevice({ zoneId: zone.id, name: 'Desk row' }),
  buildDevice({ zoneId: zone.id, name: 'Window row' }),
  buildDevice({ name: 'Lobby pendant' }),
];

async function openDeleteSheet() {
  const app = await renderZoneDetail(zone, { devices });
  fireEvent.press(screen.getByRole('button', { name: 'Zone options' }));
  fireEvent.press(await screen.findByRole('button', { name: /Delete zone/ }));
  await screen.findByText('Delete Open office?');
  return app;
}

it('names the devices that are removed with the zone', async () => {
  await openDeleteSheet();

  expect(
    await screen.findByText(/Its 2 devices are removed too: Desk row and Window row\./),
  ).toBeOnTheScreen();
});

it('shows the irreversibility warning before the device names', async () => {
  await renderScreen(<DeleteZoneSheet zone={zone} isOpen onClose={jest.fn()} />, {
    data: { zones: [zone], devices },
  });

  expect(await screen.findByText(/^This can't be undone\..*Desk row/)).toBeOnTheScreen();
});

it('counts the schedules that are deleted with the zone', async () => {
  const schedules = [buildSchedule({ zoneId: zone.id }), buildSchedule()];
  await renderScreen(<DeleteZoneSheet zone={zone} isOpen onClose={jest.fn()} />, {
    data: { zones: [zone], schedules },
  });

  expect(await screen.findByText('Its schedule is deleted with it.')).toBeOnTheScreen();
});

it('deletes the zone and returns to the list', async () => {
  const { api } = await openDeleteSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Add your first zone')).toBeOnTheScreen();
  expect(api.data.zones).toEqual([]);
});

it('moves the devices to the selected zone', async () => {
  const lobby = buildZone({ name: 'Lobby' });
  const { api } = await renderScreen(<DeleteZoneSheet zone={zone} isOpen onClose={jest.fn()} />, {
    data: { zones: [zone, lobby], devices },
  });
  await pressButton('Its devices');
  await selectOption('Move to Lobby');

  await pressButton('Delete');

  expect(api.getRequests('deleteZone')).toMatchObject([{ query: { moveDevicesTo: lobby.id } }]);
});

it('deletes nothing on Cancel', async () => {
  const { api } = await openDeleteSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.queryByText('Delete Open office?')).toBeNull();
  expect(api.getRequests('deleteZone')).toEqual([]);
});

it('shows the reason for a refusal', async () => {
  const { api } = await openDeleteSheet();
  api.fail('deleteZone', buildApiError(403, 'manager_required'));

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Only an owner or a manager can do this.')).toBeOnTheScreen();
});
