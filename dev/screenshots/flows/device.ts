import { randomUUID } from 'node:crypto';

import type { Device, Gateway } from '@/api/generated';

import {
  captureScreen,
  closeSheet,
  fillField,
  type Flow,
  goBack,
  OPEN_ZONE_STEPS,
  openOffice,
  pressControl,
  pressEntity,
  scrollVertically,
  selectTab,
  type Step,
  stubApi,
  visitScreen,
  visitSheet,
  waitForText,
} from '../steps';

const GATEWAY_SERIAL = 'GWABCDEFGHIJKLMNOP2345';

/** Answers a POST to `pathPattern` with a copy of the list's first entity, and lists it afterwards. */
function stubCreation<Entity extends Device | Gateway>(
  pathPattern: string,
  overrides: Partial<Entity>,
): Step {
  return async (context) => {
    const addedEntities: Entity[] = [];
    await stubApi('POST', pathPattern, async (route) => {
      const [template]: [Entity] = await (
        await route.fetch({ method: 'GET', postData: '' })
      ).json();
      const { name, serial }: Entity = route.request().postDataJSON();
      const entity = {
        ...template,
        ...overrides,
        id: randomUUID(),
        name: context.formatName(name),
        serial,
      };
      addedEntities.push(entity);
      await route.fulfill({ status: 201, json: entity });
    })(context);
    await stubApi('GET', pathPattern, async (route) => {
      const entities: Entity[] = await (await route.fetch()).json();
      await route.fulfill({ json: [...entities, ...addedEntities] });
    })(context);
  };
}

const stubTimedOutDevice = stubCreation<Device>('/sites/*/devices', {
  state: 'pending',
  stateChangedAt: new Date(0).toISOString(),
  lastSeenAt: null,
  lastReading: {},
});
const stubWaitingGateway = stubCreation<Gateway>('/sites/*/gateways', {
  status: 'offline',
  lastSeenAt: null,
});

function stubListFields(pathPattern: string, overrides: Partial<Device | Gateway>): Step {
  return stubApi('GET', pathPattern, async (route) => {
    const entities: object[] = await (await route.fetch()).json();
    await route.fulfill({ json: entities.map((entity) => ({ ...entity, ...overrides })) });
  });
}

export const DEVICE_FLOWS: Flow[] = [
  {
    name: 'gateway scanner',
    role: 'owner',
    setup: [stubWaitingGateway],
    steps: [
      openOffice,
      selectTab('settings.title'),
      pressControl('devices.gateway.add'),
      captureScreen('add-gateway'),
      ({ app }) => app.scanQrCode('00124B0000000001'),
      captureScreen('state-refused-scan', waitForText('devices.gateway.wrongKind')),
      ({ app }) => app.scanQrCode(GATEWAY_SERIAL),
      captureScreen('gateway-sheet', waitForText('devices.gateway.found')),
      pressControl('devices.gateway.add'),
      captureScreen('gateway-added', waitForText('devices.gateway.added')),
    ],
  },
  {
    name: 'device pages',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('settings.title'),
      pressEntity('Level 2 gateway'),
      captureScreen('gateway-detail'),
      pressEntity('Thermometer'),
      captureScreen('device-thermometer'),
      ...visitSheet('deviceDetail.limits.title', 'temperature-limits-sheet'),
      scrollVertically(3000),
      captureScreen('device-bottom'),
      ...visitSheet('deviceDetail.remove.action', 'remove-device-sheet'),
      goBack,
      pressEntity('Window row'),
      captureScreen('device-light'),
      goBack,
      pressEntity('Air-con'),
      captureScreen('device-aircon'),
    ],
  },
  {
    name: 'door device',
    role: 'owner',
    steps: [
      openOffice,
      pressEntity('Store room'),
      pressEntity('Ceiling light'),
      captureScreen('light-sheet'),
      closeSheet,
      pressEntity('Store room door'),
      captureScreen('device-door'),
      pressControl('deviceDetail.contactSensor.title'),
      captureScreen('door-sensor-sheet'),
    ],
  },
  {
    name: 'device scanner',
    role: 'owner',
    setup: [stubTimedOutDevice],
    steps: [
      ...OPEN_ZONE_STEPS,
      pressControl('devices.device.add'),
      captureScreen('add-device'),
      ...visitScreen('devices.discovered.title', 'discovered-devices'),
      ({ app }) => app.scanQrCode('00124B0000000001'),
      pressControl('devices.types.light'),
      captureScreen('device-sheet'),
      pressControl('devices.device.addAndScanNext'),
      captureScreen('added-devices', waitForText('devices.pairingTimedOut')),
      ({ app }) => app.getButton('Refuse camera').click(),
      captureScreen('state-camera-denied'),
      pressControl('devices.pairingTimedOut'),
      captureScreen('state-pending-device'),
      goBack,
      pressControl('devices.scanner.typeSerial'),
      captureScreen('device-sheet-typed'),
      fillField('devices.form.serial', 'HUE:Z:83FED340'),
      captureScreen('device-sheet-install-code'),
    ],
  },
  {
    name: 'gateway outage',
    role: 'owner',
    setup: [
      stubListFields('/sites/*/gateways', { status: 'offline' }),
      // The highest revision keeps live events from replacing the stubbed state.
      stubListFields('/sites/*/devices', { state: 'offline', revision: Number.MAX_SAFE_INTEGER }),
    ],
    steps: [
      openOffice,
      pressEntity('Store room'),
      captureScreen('state-gateway-offline', waitForText('devices.gateway.check')),
      pressEntity('Thermometer'),
      captureScreen('state-offline-device'),
    ],
  },
  {
    name: 'no gateway',
    role: 'owner',
    setup: [stubApi('GET', '/sites/*/gateways', (route) => route.fulfill({ json: [] }))],
    steps: [
      ...OPEN_ZONE_STEPS,
      pressControl('devices.device.add'),
      captureScreen('state-no-gateway'),
    ],
  },
];
