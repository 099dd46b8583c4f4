import { screen, waitFor } from '@testing-library/react-native';

import {
  pickDateTime,
  pressButton,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
} from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import {
  buildApiError,
  buildConflictError,
  buildScene,
  buildSchedule,
  buildZone,
} from '@dev/fake-api';

import { ScheduleFormSheet } from './schedule-form-sheet';

jest.useFakeTimers();

const ZONES = ['Open office', 'Lobby', 'Corridor'].map((name) => buildZone({ name }));
const SCENE = buildScene({ name: 'Cleaning' });
const SCHEDULE = buildSchedule({ zoneId: ZONES[0].id, days: [1] });

async function renderSheet(schedule = undefined) {
  const onClose = jest.fn();
  const { api } = await renderScreen(
    <ScheduleFormSheet zone={ZONES[0]} schedule={schedule} isOpen onClose={onClose} />,
    { data: { zones: ZONES, scenes: [SCENE], schedules: schedule ? [schedule] : [] } },
  );
  await screen.findByText('Open office · Ho Chi Minh time');

  async function saveSchedule() {
    await pressButton('Save schedule');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    return api.data.schedules[0];
  }
  return { api, saveSchedule };
}

describe('saving', () => {
  it('creates an overnight schedule', async () => {
    const { saveSchedule } = await renderSheet();

    await pickDateTime('From', '22:00');
    await pickDateTime('Until', '06:00');
    await toggleSwitch('Ends next day');
    await selectOption('Stealth');

    expect(await saveSchedule()).toMatchObject({
      zoneId: ZONES[0].id,
      start: '22:00',
      end: '06:00',
      endsNextDay: true,
      targetMode: 'stealth',
      sceneId: null,
    });
  });

  it('replaces the mode with a scene', async () => {
    const { saveSchedule } = await renderSheet(SCHEDULE);

    await selectOption('Run a scene');
    await pressButton('Scene');
    await selectOption('Cleaning');

    expect(await saveSchedule()).toEqual({ ...SCHEDULE, targetMode: null, sceneId: SCENE.id });
  });

  it('saves a disabled schedule', async () => {
    const { saveSchedule } = await renderSheet();

    await toggleSwitch('Enabled');

    expect(await saveSchedule()).toMatchObject({ enabled: false });
  });

  it('shows a server failure', async () => {
    const { api } = await renderSheet();
    api.fail('createSchedule', buildApiError(500, 'error'));

    await pressButton('Save schedule');

    expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  });
});

it.each([
  ['no days', () => toggleCheckbox('Monday'), /Choose at least one day/],
  ['an end before the start', () => pickDateTime('Until', '07:00'), /The end must be after/],
  ['no scene', () => selectOption('Run a scene'), /Choose the scene to run/],
])('rejects %s without a request', async (_description, editForm, expected) => {
  const { api } = await renderSheet(SCHEDULE);

  await editForm();
  await pressButton('Save schedule');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(api.getRequests('updateSchedule')).toEqual([]);
});

describe('conflicts', () => {
  it.each([
    [{}, /^Overlaps Auto, Monday 09:00 – 18:00\./],
    [
      { day: '0', start: '22:00', end: '09:00', targetMode: '', sceneName: 'Cleaning' },
      /^Overlaps Cleaning scene, Sunday 22:00 – 09:00 next day\./,
    ],
  ])('names the other schedule from params %j', async (params, expected) => {
    const { api } = await renderSheet();
    api.fail('createSchedule', buildConflictError(params));

    await pressButton('Save schedule');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('saves after the conflicting day is deselected', async () => {
    const { api, saveSchedule } = await renderSheet();
    api.fail('createSchedule', buildConflictError());
    await pressButton('Save schedule');
    await screen.findByText(/^Overlaps/);
    api.restore('createSchedule');

    await toggleCheckbox('Monday');

    expect(screen.queryByText(/^Overlaps/)).toBeNull();
    expect(await saveSchedule()).toMatchObject({ days: [2, 3, 4, 5] });
  });
});

describe('copying', () => {
  it('copies to every other zone', async () => {
    const { api } = await renderSheet(SCHEDULE);

    await pressButton('Copy to other zones');
    await pressButton('Select all');
    await pressButton('Copy to 2 zones');

    expect(await screen.findByText('Copied to 2 zones')).toBeOnTheScreen();
    expect(api.getRequests('copySchedule')[0].body.zoneIds).toEqual([ZONES[1].id, ZONES[2].id]);
  });

  it('names the zone of a conflict', async () => {
    const { api } = await renderSheet(SCHEDULE);
    api.fail('copySchedule', buildConflictError({ zoneName: 'Lobby' }));

    await pressButton('Copy to other zones');
    await toggleCheckbox('Lobby');
    await pressButton('Copy to 1 zone');

    expect(await screen.findByText(/^Lobby already has Auto, Monday 09:00/)).toBeOnTheScreen();
  });

  it('is disabled while there are unsaved changes', async () => {
    await renderSheet(SCHEDULE);

    await toggleCheckbox('Friday');

    expect(await screen.findByRole('button', { name: 'Copy to other zones' })).toBeDisabled();
  });
});
