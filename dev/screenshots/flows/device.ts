import { randomUUID } from 'node:crypto';

import type { Device } from '@/api/generated';

import {
  captureScreen,
  type Flow,
  OPEN_ZONE_STEPS,
  openOffice,
  pressControl,
  pressEntity,
  selectTab,
  type Step,
  stubApi,
  visitScreen,
} from '../steps';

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

export const DEVICE_FLOWS: Flow[] = [
  {
    name: 'gateway and devices',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('settings.title'),
      pressControl('devices.gateway.add'),
      captureScreen('add-gateway'),
      pressControl('common.close'),
      pressEntity('Level 2 gateway'),
      captureScreen('gateway-detail'),
      pressEntity('Thermometer'),
      captureScreen('device-thermometer'),
    ],
  },
  {
    name: 'door device',
    role: 'owner',
    steps: [
      openOffice,
      pressEntity('Store room'),
      pressEntity('Store room door'),
      captureScreen('device-door'),
      pressControl('deviceDetail.contactSensor.title'),
      captureScreen('door-sensor-sheet'),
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
];
