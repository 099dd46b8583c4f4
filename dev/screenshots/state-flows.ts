import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import type { Device } from '@/api/generated';

import { OPEN_ZONE_STEPS, openOffice } from './screen-flows';
import {
  captureScreen,
  fillField,
  type Flow,
  pressControl,
  selectTab,
  type Step,
  stubApi,
  visitScreen,
  waitForText,
} from './steps';

const EMPTY_PAGE = { next: null, previous: null, results: [] };

function respondWithError(status: number, code: string): (route: Route) => Promise<void> {
  const type = status >= 500 ? 'server_error' : 'client_error';
  return (route) =>
    route.fulfill({ status, json: { type, errors: [{ code, detail: code, attr: null }] } });
}

/** Answers "add device" with a pending device whose pairing has timed out, and lists it afterwards. */
const stubPendingDevice: Step = async (context) => {
  const addedDevices: Device[] = [];
  await stubApi('POST', '/sites/*/devices', async (route) => {
    const [template]: [Device] = await (await route.fetch({ method: 'GET', postData: '' })).json();
    const { name, serial }: Device = route.request().postDataJSON();
    const device: Device = {
      ...template,
      id: randomUUID(),
      name: context.formatName(name),
      serial,
      state: 'pending',
      stateChangedAt: new Date(0).toISOString(),
      lastSeenAt: null,
      lastReading: {},
    };
    addedDevices.push(device);
    await route.fulfill({ status: 201, json: device });
  })(context);
  await stubApi('GET', '/sites/*/devices', async (route) => {
    const devices: Device[] = await (await route.fetch()).json();
    await route.fulfill({ json: [...devices, ...addedDevices] });
  })(context);
};

export const STATE_FLOWS: Flow[] = [
  {
    name: 'invalid and refused sign-in',
    setup: [stubApi('POST', '/auth/signin', respondWithError(400, 'invalid_credentials'))],
    steps: [
      pressControl('auth.signIn.submit'),
      captureScreen('state-invalid-form'),
      fillField('auth.fields.email', 'alex@example.com'),
      fillField('auth.fields.password', 'incorrect-password'),
      pressControl('auth.signIn.submit'),
      captureScreen('state-refused-sign-in'),
    ],
  },
  {
    name: 'no sites',
    role: 'owner',
    setup: [stubApi('GET', '/sites', (route) => route.fulfill({ json: [] }))],
    steps: [waitForText('sites.empty.title'), captureScreen('state-empty-sites')],
  },
  {
    name: 'empty site',
    role: 'owner',
    setup: [
      stubApi('GET', '/sites/*/{zones,devices,doors}', (route) => route.fulfill({ json: [] })),
      stubApi('GET', '/alerts*', (route) => route.fulfill({ json: EMPTY_PAGE })),
    ],
    steps: [
      openOffice,
      captureScreen('state-empty-zones'),
      selectTab('access.title'),
      captureScreen('state-empty-doors'),
      selectTab('alerts.title'),
      captureScreen('state-empty-alerts'),
    ],
  },
  {
    name: 'loading and error',
    role: 'owner',
    setup: [
      stubApi('GET', '/sites/*/zones', () => undefined),
      stubApi('GET', '/sites/*/doors', respondWithError(500, 'error')),
    ],
    steps: [
      openOffice,
      captureScreen('state-loading', waitForText('zones.title')),
      selectTab('access.title'),
      captureScreen('state-error', waitForText('errors.loadFailed')),
    ],
  },
  {
    name: 'in flight and refused',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('access.title'),
      pressControl('access.button.idle'),
      captureScreen('state-in-flight', waitForText('access.status.waiting')),
      stubApi('POST', '/doors/*/open', respondWithError(403, 'outside_window')),
      pressControl('access.button.idle'),
      captureScreen('state-refused-door', waitForText('access.reasons.outside_window')),
    ],
  },
  {
    name: 'offline',
    role: 'owner',
    steps: [
      ...OPEN_ZONE_STEPS,
      waitForText('climate.title'),
      ({ app }) => app.disconnectNetwork(),
      ({ app, translateKey }) =>
        app
          .getText(new RegExp(translateKey('errors.offline.bannerTitle')))
          .first()
          .waitFor(),
      captureScreen('state-offline', waitForText('zones.lights.title')),
    ],
  },
  {
    name: 'scanner',
    role: 'owner',
    setup: [stubPendingDevice],
    steps: [
      ...OPEN_ZONE_STEPS,
      pressControl('devices.device.add'),
      captureScreen('add-device'),
      ...visitScreen('devices.discovered.title', 'discovered-devices'),
      ({ app }) => app.scanQrCode('00124B0000000001'),
      pressControl('devices.types.light'),
      captureScreen('device-sheet'),
      pressControl('devices.device.addAndScanNext'),
      captureScreen('added-devices'),
      ({ app }) => app.getButton('Refuse camera').click(),
      captureScreen('state-camera-denied'),
      pressControl('devices.pendingHelp.summary'),
      captureScreen('state-pending-device'),
    ],
  },
  {
    name: 'location denied',
    role: 'occupant',
    setup: [({ page }) => page.context().grantPermissions([])],
    steps: [
      openOffice,
      pressControl('settings.positioning.enable'),
      captureScreen('state-location-denied'),
    ],
  },
];
