import { screen } from '@testing-library/react-native';

import { DoorSettingsSheet } from '@/features/access/components/door-settings-sheet';
import { fillField, pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, buildDoor } from '@dev/fake-api';

const door = buildDoor({ lat: 1.5, lng: 103.5 });
const DURATION_LABEL = 'Stays unlocked for (seconds)';

function renderSheet(position) {
  return renderScreen(<DoorSettingsSheet door={door} isOpen onClose={jest.fn()} />, {
    data: { doors: [door] },
    adapters: { position },
  });
}

async function saveDoor(api) {
  await pressButton('Save');
  await screen.findByText('Door saved');
  return api.getRequests('updateDoor')[0].body;
}

it('saves the trimmed name and duration', async () => {
  const { api } = await renderSheet();

  await fillField('Name', ' Front door ');
  await fillField(DURATION_LABEL, ' 12 ');

  expect(await saveDoor(api)).toEqual({
    name: 'Front door',
    unlockSeconds: 12,
    lat: 1.5,
    lng: 103.5,
  });
});

it.each(['0', '61', '2,5', 'ten'])('rejects the duration "%s"', async (text) => {
  const { api } = await renderSheet();

  await fillField(DURATION_LABEL, text);
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number from 1 to 60.')).toBeOnTheScreen();
  expect(api.getRequests('updateDoor')).toEqual([]);
});

it("saves the phone's position and shows its accuracy", async () => {
  const { api } = await renderSheet({ status: 'located', lat: 2, lng: 104, accuracyMeters: 5.2 });

  await pressButton('Use my location');

  expect(await screen.findByText('Accurate to about 6 m')).toBeOnTheScreen();
  expect(await saveDoor(api)).toMatchObject({ lat: 2, lng: 104 });
});

it('clears the position', async () => {
  const { api } = await renderSheet();

  await pressButton('Clear position');

  expect(await saveDoor(api)).toMatchObject({ lat: null, lng: null });
});

it('keeps the position when location is refused', async () => {
  const { api } = await renderSheet({ status: 'refused' });

  await pressButton('Use my location');

  expect(await screen.findByText(/Allow it to set the position/)).toBeOnTheScreen();
  expect(await saveDoor(api)).toMatchObject({ lat: 1.5, lng: 103.5 });
});

it('keeps the input when saving fails', async () => {
  const { api } = await renderSheet();
  api.fail('updateDoor', buildApiError(500, 'error'));

  await fillField('Name', 'Front door');
  await pressButton('Save');

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Front door')).toBeOnTheScreen();
});
