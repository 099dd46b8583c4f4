import {
  captureScreen,
  type Flow,
  goBack,
  OPEN_ZONE_STEPS,
  openOffice,
  pressControl,
  pressEntity,
  scrollVertically,
  visitScreen,
  visitSheet,
  waitForText,
} from '../steps';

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
      scrollVertically(),
      captureScreen('zone-detail-middle'),
      scrollVertically(3000),
      captureScreen('zone-detail-bottom'),
      pressControl('zones.menu.open'),
      pressControl('zones.menu.delete'),
      captureScreen('delete-zone-sheet'),
    ],
  },
  {
    name: 'schedules and history',
    role: 'owner',
    steps: [
      ...OPEN_ZONE_STEPS,
      pressControl('schedules.title'),
      captureScreen('schedules'),
      ...visitSheet('schedules.add', 'schedule-sheet'),
      goBack,
      ...visitScreen('occupancy.title', 'zone-occupancy'),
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
      ({ app, translateKey }) =>
        app.getCard(translateKey('scenes.card.editLabel', { name: 'Open up' })).click(),
      captureScreen('scene-editor'),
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
