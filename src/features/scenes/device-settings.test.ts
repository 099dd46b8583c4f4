import { buildActions, captureSettings, parseActions } from '@/features/scenes/device-settings';
import { buildDevice } from '@dev/fake-api';

const AIRCON_VALUE = { setpointC: 22.5, airconMode: 'cool', fanMode: 'low' };

describe.each([
  ['a dimmed light', 'light', { on: true, level: 40 }, { action: 'dim', value: { level: 40 } }],
  ['a light without a level', 'light', { on: true }, { action: 'on' }],
  ['a light that is off', 'light', { on: false, level: 40 }, { action: 'off' }],
  ['a light without a reading', 'light', {}, { action: 'off' }],
  [
    'a running air-con',
    'aircon',
    { on: true, ...AIRCON_VALUE },
    { action: 'on', value: AIRCON_VALUE },
  ],
  ['an air-con that is off', 'aircon', { on: false, ...AIRCON_VALUE }, { action: 'off' }],
])('%s', (_name, type, lastReading, expectedAction) => {
  const devices = [buildDevice({ type, lastReading })];
  const actions = [{ deviceId: devices[0].id, ...expectedAction }];

  it('is captured as an action', () => {
    expect(buildActions(captureSettings(devices), devices)).toEqual(actions);
  });

  it('keeps its action when the scene is saved unchanged', () => {
    expect(buildActions(parseActions(actions), devices)).toEqual(actions);
  });
});

it('parses level 0 as off', () => {
  const actions = [{ deviceId: 'lamp', action: 'dim', value: { level: 0 } }];

  expect(parseActions(actions)).toEqual({ lamp: { on: false } });
});
