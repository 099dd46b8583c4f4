import { randomUUID } from 'node:crypto';

import type { ParseKeys } from 'i18next';

import type { Zone } from '@/api/generated';

import { buildCommand } from '../../fake-api/features/commands';
import { buildZone, buildZoneStatus } from '../../fake-api/features/zones';
import {
  captureScreen,
  type Flow,
  goBack,
  OPEN_ZONE_STEPS,
  openOffice,
  pressControl,
  pressEntity,
  respondWithError,
  scrollToText,
  scrollVertically,
  type Step,
  stubApi,
  visitScreen,
  visitSheet,
  waitForText,
} from '../steps';

const HOUR_MS = 3_600_000;

/** Fixes the state of two demo zones, and adds a zone without devices. */
const stubZoneStates: Step = (context) => {
  const newZoneId = randomUUID();

  return stubApi('GET', '/sites/*/zones', async (route) => {
    const zones: [Zone, ...Zone[]] = await (await route.fetch()).json();
    const { siteId, updatedAt } = zones[0];
    const until = updatedAt.replace(/T\d\d:\d\d/, 'T23:59');
    const actorName = context.formatName('Minh Tran');
    const changesByName: Record<string, Partial<Zone>> = {
      'Meeting room': {
        mode: 'auto',
        lights: { count: 3, onCount: 3, level: 55 },
        status: buildZoneStatus({ code: 'override', cause: 'user', actorName, until }),
      },
      'Records room': { mode: 'auto', disarmedAt: updatedAt, status: buildZoneStatus() },
    };
    const json = [...zones, buildZone({ id: newZoneId, siteId, name: 'Pantry' })].map((zone) => ({
      ...zone,
      ...changesByName[zone.name],
      name: context.formatName(zone.name),
      offlineDeviceCount: 0,
      // The app ignores socket events with a lower revision.
      revision: Number.MAX_SAFE_INTEGER,
    }));
    await route.fulfill({ json });
  })(context);
};

const stubExpiredCommand: Step = (context) => {
  const deviceName = context.formatName('Table pendant');
  const results = [{ deviceId: randomUUID(), deviceName, status: 'expired', error: null } as const];

  return stubApi('POST', '/commands', (route) =>
    route.fulfill({
      json: buildCommand({ ...route.request().postDataJSON(), status: 'expired', results }),
    }),
  )(context);
};

const stubUnsettledCommand: Step = async (context) => {
  const json = buildCommand({ expiresAt: new Date(Date.now() + HOUR_MS).toISOString() });
  await stubApi('POST', '/commands', (route) => route.fulfill({ json }))(context);
  await stubApi('GET', '/commands/*', (route) => route.fulfill({ json }))(context);
};

const pressMasterSwitch: Step = ({ page, translateKey }) =>
  page
    .getByRole('switch', { name: translateKey('zones.lights.masterSwitch'), exact: true })
    .click();

/** A toast can time out between two images, so the switch is pressed again when it has. */
function showCommandToast(titleKey: ParseKeys): Step {
  return async (context) => {
    const title = context.app.getText(context.translateKey(titleKey));
    if (!(await title.isVisible())) {
      await pressMasterSwitch(context);
    }
    await title.waitFor();
  };
}

export const ZONE_FLOWS: Flow[] = [
  {
    name: 'zones',
    role: 'owner',
    steps: [
      openOffice,
      captureScreen('zones'),
      ...visitSheet('zones.add', 'zone-sheet'),
      pressEntity('Open office'),
      captureScreen('zone-detail'),
      scrollToText('climate.title'),
      captureScreen('zone-detail-middle'),
      scrollToText('automation.vacancy.title'),
      captureScreen('zone-detail-automation'),
      scrollVertically(3000),
      captureScreen('zone-detail-bottom'),
      pressControl('zones.menu.open'),
      captureScreen('zone-menu'),
      pressControl('zones.menu.delete'),
      captureScreen('delete-zone-sheet'),
    ],
  },
  {
    name: 'zone states',
    role: 'owner',
    setup: [stubZoneStates],
    steps: [
      openOffice,
      ({ page, translateKey }) =>
        page
          .getByRole('radio', { name: translateKey('zones.filters.offline', { count: '0' }) })
          .click(),
      captureScreen('state-no-matching-zones'),
      pressControl('zones.noMatches.showAll'),
      scrollVertically(3000),
      pressEntity('Pantry'),
      captureScreen('state-new-zone'),
      ...visitScreen('occupancy.title', 'state-empty-occupancy'),
      goBack,
      pressEntity('Records room'),
      captureScreen('state-disarmed-zone'),
      goBack,
      scrollVertically(-3000),
      pressEntity('Meeting room'),
      scrollToText('zones.readings.temperature'),
      captureScreen('state-override'),
      stubExpiredCommand,
      captureScreen('state-expired-command', showCommandToast('commands.failures.expired')),
      stubApi('POST', '/commands', respondWithError(403, 'manager_required')),
      captureScreen('state-refused-command', showCommandToast('commands.refused')),
      stubUnsettledCommand,
      pressMasterSwitch,
      ({ app, translateKey }) =>
        app.getText(translateKey('commands.refused')).waitFor({ state: 'hidden' }),
      captureScreen('state-command-in-flight', waitForText('commands.sending')),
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
];
