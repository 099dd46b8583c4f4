import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildCommandResult,
  emitCommandUpdate,
  waitForCommand,
} from '@/features/commands/test-utils';
import { pressButton, selectOption } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import {
  buildApiError,
  buildCommand,
  buildDevice,
  buildScene,
  buildZone,
  SITE_ID,
} from '@dev/fake-api';

const zone = buildZone();
const light = buildDevice({ zoneId: zone.id });
const scene = buildScene({ actions: [{ deviceId: light.id, action: 'off' }] });
const DATA = { zones: [zone], devices: [light], scenes: [scene, buildScene({ name: 'Cleaning' })] };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-04T14:20:00+07:00') }));

function renderScenes(data = {}, options = {}) {
  return renderApp({
    route: { name: 'Scenes', params: { siteId: SITE_ID } },
    data: { ...DATA, ...data },
    ...options,
  });
}

function buildResults(doneCount, totalCount, otherStatus) {
  return Array.from({ length: totalCount }, (_, index) =>
    buildCommandResult(`Light ${index + 1}`, index < doneCount ? 'done' : otherStatus),
  );
}

function buildRun(overrides) {
  return buildCommand({
    action: 'scene',
    actorName: scene.name,
    value: { sceneId: scene.id },
    ...overrides,
  });
}

it('runs a scene and lists the run', async () => {
  const app = await renderScenes();

  await pressButton('Run Presentation');
  await emitCommandUpdate(app, { status: 'done', results: buildResults(5, 5) });

  expect(await waitForCommand(app.api)).toMatchObject({
    action: 'scene',
    value: { sceneId: scene.id },
  });
  expect(await screen.findByText(/All 5 devices responded/)).toBeOnTheScreen();
});

it('shows the progress of a run that started elsewhere', async () => {
  const { socket } = await renderScenes();
  await screen.findByText('Presentation');

  await socket.emit('command:update', buildRun({ results: buildResults(3, 5, 'sent') }));

  expect(await screen.findByText('3 of 5')).toBeDisabled();
  expect(screen.getByLabelText('Run Cleaning')).toBeEnabled();
});

it('confirms a finished run on its card', async () => {
  await renderScenes({ commands: [buildRun({ status: 'done', ackAt: new Date().toISOString() })] });

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

it('announces a finished run to screen readers', async () => {
  const app = await renderScenes();
  await pressButton('Run Presentation');

  await emitCommandUpdate(app, { status: 'done', ackAt: new Date().toISOString() });

  await screen.findByText('Done');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Presentation has run',
    expect.anything(),
  );
});

it('names the devices that missed a run', async () => {
  const app = await renderScenes();

  await pressButton('Run Presentation');
  await emitCommandUpdate(app, { status: 'failed', results: buildResults(38, 40, 'expired') });

  expect(await screen.findByText(/38 of 40.*Light 39 and Light 40/)).toBeOnTheScreen();
});

it('lists the failed devices of an earlier run first', async () => {
  const results = buildResults(38, 40, 'expired');
  await renderScenes({
    commands: [buildRun({ status: 'failed', createdAt: '2027-01-03T19:00:00+07:00', results })],
  });

  await pressButton(/Yesterday · 38 of 40 responded/);

  const names = (await screen.findAllByText(/^Light \d+$/)).map(({ props }) => props.children);
  expect(names.slice(0, 3)).toEqual(['Light 39', 'Light 40', 'Light 1']);
  expect(screen.getAllByText('Device did not respond')).toHaveLength(2);
});

it('lists every device of a small run', async () => {
  await renderScenes({ commands: [buildRun({ status: 'done', results: buildResults(3, 3) })] });

  await pressButton(/All 3 devices responded/);

  expect(await screen.findAllByText(/^Light \d$/)).toHaveLength(3);
});

it('replaces Run when all devices of a scene are removed', async () => {
  const { api, socket } = await renderScenes();
  await screen.findByText('Presentation');
  api.data.scenes[0].actions = [];

  await socket.emit('scene:update', { siteId: SITE_ID });

  expect(await screen.findByText('Its devices were removed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Run Presentation')).not.toBeOnTheScreen();
});

it("lists only a zone's scenes when opened from its shortcut", async () => {
  await renderScenes(
    {},
    { route: { name: 'ZoneDetail', params: { siteId: SITE_ID, zoneId: zone.id } } },
  );

  await pressButton(/1 scene/);

  expect(await screen.findByText('Presentation')).toBeOnTheScreen();
  expect(screen.queryByText('Cleaning')).not.toBeOnTheScreen();
});

it('lists every scene when the zone filter is cleared', async () => {
  const params = { siteId: SITE_ID, zoneId: zone.id };
  await renderScenes({}, { route: { name: 'Scenes', params } });

  await selectOption('All scenes');

  expect(screen.getByText('Cleaning')).toBeOnTheScreen();
});

it('hides the zone filter on a site without scenes', async () => {
  const params = { siteId: SITE_ID, zoneId: zone.id };
  await renderScenes({ scenes: [] }, { route: { name: 'Scenes', params } });

  await screen.findByText('No scenes yet');

  expect(screen.queryByText('All scenes')).not.toBeOnTheScreen();
});

it('opens the editor from the empty state', async () => {
  await renderScenes({ scenes: [] });

  await pressButton('Create a scene');

  expect(await screen.findByText('Save scene')).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  const prepareApi = (api) => api.fail('listScenes', buildApiError(500, 'error'));
  const { api } = await renderScenes({}, { prepareApi });
  await screen.findByText("Couldn't load this");
  api.restore('listScenes');

  await pressButton('Retry');

  expect(await screen.findByText('Presentation')).toBeOnTheScreen();
});

it('disables Run while offline', async () => {
  const { phone } = await renderScenes();
  await screen.findByText('Presentation');

  await phone.setHasNetwork(false);

  expect(screen.getByLabelText('Run Presentation')).toBeDisabled();
});
