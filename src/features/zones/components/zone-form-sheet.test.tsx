import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildLitZone,
  emitZoneUpdate,
  renderZoneDetail,
  renderZoneList,
} from '@/features/zones/test-utils';
import { pressButton } from '@/lib/input-test-utils';
import { buildApiError, buildSite } from '@dev/fake-api';

jest.useFakeTimers();

const getNameField = () => screen.getByLabelText('Zone name');

describe('adding a zone', () => {
  async function submitName(name) {
    await pressButton('Add zone');
    fireEvent.changeText(getNameField(), name);
    await pressButton('Create zone');
  }

  it("sends the trimmed name with the site's picture and lists the zone", async () => {
    const { api } = await renderZoneList({ sites: [buildSite({ artwork: 'parking' })] });

    await submitName('  Tầng hầm 1 ');

    expect(await screen.findByRole('button', { name: /Tầng hầm 1/ })).toBeOnTheScreen();
    expect(api.getRequests('createZone')[0].body).toEqual({
      name: 'Tầng hầm 1',
      artwork: 'parking',
    });
  });

  it('clears a filter that would hide the new zone', async () => {
    await renderZoneList({ zones: [buildLitZone()] });
    fireEvent.press(await screen.findByRole('radio', { name: 'Lit 1' }));

    await submitName('Pantry');

    expect(await screen.findByRole('button', { name: /Pantry/ })).toBeOnTheScreen();
  });

  it('starts with an empty name for the next zone', async () => {
    await renderZoneList({});
    await submitName('Pantry');
    await screen.findByRole('button', { name: /Pantry/ });

    await pressButton('Add zone');

    expect(getNameField()).toHaveDisplayValue('');
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(61), 'Use at most 60 characters.'],
  ])('rejects the name "%s"', async (name, expectedError) => {
    const { api } = await renderZoneList({});

    await submitName(name);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(api.getRequests('createZone')).toEqual([]);
  });

  it('keeps the name after a server error and saves it on the next attempt', async () => {
    const { api } = await renderZoneList({});
    api.fail('createZone', buildApiError(500, 'error'));
    await submitName('Pantry');
    await screen.findByText(/The server has a problem/);

    api.restore('createZone');
    await pressButton('Create zone');

    expect(await screen.findByRole('button', { name: /Pantry/ })).toBeOnTheScreen();
  });
});

describe('renaming a zone', () => {
  const zone = buildLitZone();

  async function openRenameSheet() {
    await pressButton('Zone options');
    await pressButton(/Rename zone/);
  }

  it('saves the name and the picture', async () => {
    const { api } = await renderZoneDetail(zone);
    await openRenameSheet();

    fireEvent.changeText(getNameField(), 'Boardroom');
    fireEvent.press(screen.getByRole('radio', { name: 'Meeting' }));
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Boardroom' })).toBeOnTheScreen();
    expect(api.data.zones[0]).toMatchObject({ name: 'Boardroom', artwork: 'meeting' });
    await waitFor(() => expect(screen.queryByLabelText('Zone name')).toBeNull());
  });

  it('starts from the name that another phone saved', async () => {
    const { socket } = await renderZoneDetail(zone);
    await emitZoneUpdate(socket, zone, { name: 'Studio' });
    await screen.findByRole('heading', { name: 'Studio' });

    await openRenameSheet();

    expect(getNameField()).toHaveDisplayValue('Studio');
  });

  it('keeps the typed name when the zone is updated', async () => {
    const { socket } = await renderZoneDetail(zone);
    await openRenameSheet();
    fireEvent.changeText(getNameField(), 'Board');

    await emitZoneUpdate(socket, zone, { lux: 120 });
    await screen.findAllByText('120 lx', { includeHiddenElements: true });

    expect(getNameField()).toHaveDisplayValue('Board');
  });
});
