import { screen, waitFor } from '@testing-library/react-native';

import { fireAccessibilityAction } from '@/components/ui/gesture-test-utils';
import { fillField, pressButton, selectOption, toggleCheckbox } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import {
  buildApiError,
  buildDevice,
  buildEnergyPolicy,
  buildScene,
  buildSchedule,
  buildSite,
  buildZone,
  SITE_ID,
} from '@dev/fake-api';

jest.useFakeTimers();

const AIRCON_VALUE = { setpointC: 24, airconMode: 'cool', fanMode: 'low' };
const office = buildZone();
const lobby = buildZone({ name: 'Lobby' });
const pendant = buildDevice({ zoneId: office.id, lastReading: { on: true, level: 40 } });
const aircon = buildDevice({
  zoneId: office.id,
  type: 'aircon',
  name: 'Wall unit',
  lastReading: { on: true, ...AIRCON_VALUE },
});
const door = buildDevice({ zoneId: office.id, type: 'door', name: 'Front door' });
const downlights = Array.from({ length: 200 }, (_, index) =>
  buildDevice({ zoneId: lobby.id, name: `Downlight ${index}` }),
);
const pendantAction = { deviceId: pendant.id, action: 'dim', value: { level: 40 } };
const airconAction = { deviceId: aircon.id, action: 'on', value: AIRCON_VALUE };
const scene = buildScene({ actions: [pendantAction, airconAction] });

function renderEditor(params = {}, data = {}) {
  return renderApp({
    route: { name: 'SceneEditor', params: { siteId: SITE_ID, ...params } },
    data: {
      zones: [office, lobby],
      devices: [pendant, aircon, door, downlights[0]],
      scenes: params.sceneId ? [scene] : [],
      ...data,
    },
  });
}

async function saveScene(api) {
  await pressButton('Save scene');
  await screen.findByText('Scene saved');
  return api.data.scenes[0];
}

async function incrementDimmer(name) {
  await fireAccessibilityAction(await screen.findByLabelText(`Brightness of ${name}`), 'increment');
}

describe('a new scene', () => {
  it('starts from the current state of the zone that it was opened from', async () => {
    const { api } = await renderEditor({ zoneId: office.id });

    await fillField('Name', ' Evening ');
    await pressButton('Icon: Light');
    await selectOption(/Night/);

    expect(await saveScene(api)).toMatchObject({
      name: 'Evening',
      icon: 'moon',
      actions: scene.actions,
    });
  });

  it('combines a copied zone with a device from another zone', async () => {
    const { api } = await renderEditor();
    await fillField('Name', 'Evening');

    await pressButton(/Copy a zone/);
    await selectOption(/Open office/);
    await pressButton(/Add devices/);
    await toggleCheckbox(/Downlight 0/);
    await pressButton('Done');

    const { actions } = await saveScene(api);
    expect(actions).toEqual([...scene.actions, { deviceId: downlights[0].id, action: 'off' }]);
  });

  it('adds and dims 200 lights at once', async () => {
    const { api } = await renderEditor({}, { devices: [pendant, ...downlights] });
    await fillField('Name', 'Night');

    await pressButton(/Add devices/);
    await fillField('Search devices or zones', 'LOBBY ');
    await pressButton('Add all 200');
    await pressButton('Done');
    await incrementDimmer('Lobby');

    expect(screen.getAllByText(/^Downlight/).length).toBeLessThan(50);
    const { actions } = await saveScene(api);
    expect(actions).toEqual(
      downlights.map(({ id }) => ({ deviceId: id, action: 'dim', value: { level: 10 } })),
    );
  });

  it('requires a device, and saves once it has one', async () => {
    const { api } = await renderEditor();
    await fillField('Name', 'Evening');

    await pressButton('Save scene');

    expect(await screen.findByText('Add at least one device.')).toBeOnTheScreen();
    await pressButton(/Copy a zone/);
    await selectOption(/Lobby/);
    expect((await saveScene(api)).actions).toHaveLength(1);
  });

  it('explains that the site has no device that a scene can set', async () => {
    await renderEditor({}, { devices: [door] });

    expect(await screen.findByText('No lights or air-con yet')).toBeOnTheScreen();
  });
});

describe('an existing scene', () => {
  const params = { sceneId: scene.id };

  it("saves a light's level without sending a command", async () => {
    const { api } = await renderEditor(params);

    await pressButton(/On · 40%/);
    await incrementDimmer('Table pendant');
    await pressButton('Done');

    expect((await saveScene(api)).actions[0].value).toEqual({ level: 50 });
    expect(api.data.commands).toEqual([]);
  });

  it("saves an air-con's settings", async () => {
    const { api } = await renderEditor(params);

    await pressButton(/24 °C/);
    await selectOption('High');
    await pressButton('Done');

    expect((await saveScene(api)).actions[1].value).toEqual({ ...AIRCON_VALUE, fanMode: 'high' });
  });

  it('removes a device', async () => {
    const { api } = await renderEditor(params);

    await pressButton('Remove Wall unit from the scene');

    expect((await saveScene(api)).actions).toEqual([pendantAction]);
  });

  it('omits a device that is removed from the site during the edit', async () => {
    const { api, socket } = await renderEditor(params);
    await screen.findByText('Wall unit');

    await socket.emit('device:state', {
      siteId: SITE_ID,
      devices: [{ ...aircon, state: 'removed' }],
    });

    expect((await saveScene(api)).actions).toEqual([pendantAction]);
  });

  it('asks before discarding changes', async () => {
    await renderEditor(params);
    await pressButton('Remove Wall unit from the scene');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the draft when saving fails', async () => {
    const { api } = await renderEditor(params);
    api.fail('updateScene', buildApiError(500, 'error'));
    await fillField('Name', 'Evening');

    await pressButton('Save scene');

    expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
    api.restore('updateScene');
    expect((await saveScene(api)).name).toBe('Evening');
  });

  it('is created again after another user deletes it', async () => {
    const { api, socket } = await renderEditor(params);
    await screen.findByText('Wall unit');
    api.data.scenes = [];

    await socket.emit('scene:update', { siteId: SITE_ID });

    expect(await screen.findByText(/Someone has deleted this scene/)).toBeOnTheScreen();
    expect((await saveScene(api)).actions).toEqual(scene.actions);
  });

  it('names only its own schedules before deletion', async () => {
    const schedules = [
      buildSchedule({ zoneId: lobby.id, targetMode: null, sceneId: scene.id }),
      buildSchedule({ zoneId: office.id }),
    ];
    await renderEditor(params, { schedules });

    await pressButton('Delete Presentation');

    expect(await screen.findByText(/is deleted too:\sLobby · .*08:00.*19:00$/)).toBeOnTheScreen();
  });

  it('closes after deletion despite unsaved changes', async () => {
    const { api, navigation } = await renderEditor(params);
    await fillField('Name', 'Evening');

    await pressButton('Delete Presentation');
    await pressButton('Delete scene');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Zones'));
    expect(api.data.scenes).toEqual([]);
  });
});

it("shows and saves a stored setpoint within the energy policy's limit", async () => {
  const sites = [buildSite({ energyPolicy: buildEnergyPolicy({ minCoolingSetpointC: 25 }) })];
  const { api } = await renderEditor({ sceneId: scene.id }, { sites });
  await screen.findByText(/25/);

  const { actions } = await saveScene(api);

  expect(actions[1].value.setpointC).toBe(25);
});
