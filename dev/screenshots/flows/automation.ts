import { expect } from '@playwright/test';

import { buildZoneSuggestions } from '../../fake-api/features/occupancy';
import { buildConflictError } from '../../fake-api/features/schedules';
import {
  captureScreen,
  closeSheet,
  EMPTY_PAGE,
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

/** Closes a sheet that is open over another one. */
const closeTopSheet: Step = async ({ page, app, translateKey }) => {
  await app.getButton(translateKey('common.close')).last().click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
};

export const AUTOMATION_FLOWS: Flow[] = [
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
];
