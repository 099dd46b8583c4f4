import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import type { Zone } from '@/api/generated';

import { buildCommand } from '../../fake-api/features/commands';
import { buildZoneSuggestions } from '../../fake-api/features/occupancy';
import { buildConflictError } from '../../fake-api/features/schedules';
import { buildZone, buildZoneStatus } from '../../fake-api/features/zones';
import {
  captureScreen,
  closeSheet,
  type Flow,
  goBack,
  OPEN_ZONE_STEPS,
  openOffice,
  pressControl,
  pressEntity,
  respondWithError,
  scrollVertically,
  type Step,
  stubApi,
  visitScreen,
  visitSheet,
  waitForText,
} from '../steps';

const HOUR_MS = 3_600_000;
const EMPTY_PAGE = { next: null, nextCursor: null, results: [] };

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

function scrollToText(key: ParseKeys): Step {
  return ({ app, translateKey }) =>
    app
      .getText(translateKey(key))
      .first()
      .evaluate((element) => {
        element.style.scrollMarginTop = '28px';
        element.scrollIntoView();
      });
}

/** Closes a sheet that is open over another one. */
const closeTopSheet: Step = async ({ page, app, translateKey }) => {
  await app.getButton(translateKey('common.close')).last().click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
};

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
    name: 'schedules',
    role: 'owner',
    setup: [
      stubApi('POST', '/zones/*/schedules', (route) =>
        route.fulfill({ status: 400, json: buildConflictError().response?.data }),
      ),
    ],
    steps: [
      ...OPEN_ZONE_STEPS,
      pressControl('schedules.title'),
      captureScreen('schedules'),
      pressControl('schedules.add'),
      captureScreen('schedule-sheet'),
      pressControl('schedules.form.submit'),
      captureScreen('state-schedule-conflict'),
      closeSheet,
      ({ app }) => app.getCard('09:00').first().click(),
      captureScreen('edit-schedule-sheet'),
      pressControl('schedules.copy.title'),
      captureScreen('copy-schedule-sheet'),
      closeTopSheet,
      pressControl('schedules.delete.open'),
      captureScreen('delete-schedule-sheet'),
      closeTopSheet,
      closeSheet,
      pressControl('schedules.closedDays.title'),
      pressEntity('Company retreat'),
      captureScreen('closed-day-sheet'),
    ],
  },
  {
    name: 'zone timeline',
    role: 'owner',
    steps: [
      // The supermarket is occupied on every day of the week.
      pressEntity('Green Basket Market'),
      pressEntity('Fresh produce'),
      pressControl('occupancy.title'),
      pressControl('occupancy.timeline.previousDay'),
      captureScreen('zone-occupancy'),
    ],
  },
  {
    name: 'zone history',
    role: 'owner',
    steps: [
      openOffice,
      pressEntity('Store room'),
      pressControl('occupancy.title'),
      waitForText('occupancy.timeout.hint'),
      scrollToText('occupancy.suggestions.title'),
      captureScreen('zone-suggestions'),
      scrollVertically(3000),
      captureScreen('zone-occupancy-bottom'),
      goBack,
      ...visitScreen('zones.activity.title', 'zone-activity'),
    ],
  },
  {
    name: 'scenes',
    role: 'owner',
    steps: [
      openOffice,
      pressControl('zones.openScenes'),
      captureScreen('scenes'),
      ({ app }) => app.getCard('Presentation').last().click(),
      captureScreen('scene-run-sheet'),
      closeSheet,
      ({ app, translateKey }) =>
        app.getCard(translateKey('scenes.card.editLabel', { name: 'Open up' })).click(),
      captureScreen('scene-editor'),
      ...visitSheet('scenes.addDevices', 'scene-devices-sheet'),
      ({ app, translateKey }) =>
        app.getCard(translateKey('scenes.editor.iconLabel', { name: '' })).click(),
      captureScreen('scene-icon-sheet'),
      closeSheet,
      scrollVertically(),
      ({ app }) => app.getCard('24 °C').first().click(),
      captureScreen('scene-aircon-sheet'),
      closeSheet,
      ({ app, translateKey }) =>
        app.getCard(translateKey('scenes.delete.label', { name: 'Open up' })).click(),
      captureScreen('delete-scene-sheet'),
    ],
  },
  {
    name: 'empty zone lists',
    role: 'owner',
    setup: [
      stubApi('GET', '/sites/*/{schedules,scenes,closed-days}', (route) =>
        route.fulfill({ json: [] }),
      ),
      stubApi('GET', '/zones/*/activity*', (route) => route.fulfill({ json: EMPTY_PAGE })),
      stubApi('GET', '/zones/*/suggestions', (route) =>
        route.fulfill({ json: buildZoneSuggestions({ historyDays: 3 }) }),
      ),
    ],
    steps: [
      ...OPEN_ZONE_STEPS,
      pressControl('schedules.title'),
      captureScreen('state-empty-schedules'),
      ...visitScreen('schedules.closedDays.title', 'state-empty-closed-days'),
      goBack,
      ...visitScreen('scenes.title', 'state-empty-scenes'),
      ...visitScreen('zones.activity.title', 'state-empty-activity'),
      pressControl('occupancy.title'),
      scrollToText('occupancy.suggestions.title'),
      captureScreen('state-empty-suggestions'),
    ],
  },
  {
    name: 'zone loading and error',
    role: 'owner',
    setup: [
      stubApi('GET', '/sites/*/schedules', () => undefined),
      stubApi('GET', '/sites/*/scenes', respondWithError(500, 'error')),
    ],
    steps: [
      openOffice,
      pressControl('zones.openScenes'),
      captureScreen('state-error-scenes', waitForText('errors.loadFailed')),
      goBack,
      pressEntity('Open office'),
      pressControl('schedules.title'),
      captureScreen('state-loading-schedules', waitForText('schedules.title')),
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
