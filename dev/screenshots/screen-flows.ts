import {
  captureScreen,
  closeSheet,
  type Flow,
  pressControl,
  pressEntity,
  scrollVertically,
  selectTab,
  visitScreen,
  visitSheet,
  waitForText,
} from './steps';

export const openOffice = pressEntity('Harbour Point Office');
export const OPEN_ZONE_STEPS = [openOffice, pressEntity('Open office')];
const goBack = pressControl('common.back');

export const SCREEN_FLOWS: Flow[] = [
  {
    name: 'signed out',
    steps: [
      waitForText('auth.signIn.title'),
      captureScreen('sign-in'),
      ...visitScreen('auth.signUp.submit', 'sign-up'),
      ...visitScreen('auth.signIn.forgotPassword', 'forgot-password'),
      ...visitScreen('invitations.useCode', 'join-site'),
    ],
  },
  {
    name: 'sites and account',
    role: 'owner',
    steps: [
      waitForText('sites.title'),
      captureScreen('site-list'),
      ...visitScreen('sites.create', 'create-site'),
      pressControl('sites.account'),
      captureScreen('account'),
      ...visitSheet('account.password.action', 'password-sheet'),
      pressControl('account.delete.action'),
      captureScreen('delete-account-sheet'),
    ],
  },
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
    name: 'scenes and energy',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('energy.tabLabel'),
      captureScreen('energy'),
      scrollVertically(),
      captureScreen('energy-bottom'),
      selectTab('zones.title'),
      pressControl('zones.openScenes'),
      captureScreen('scenes'),
      ({ app, translateKey }) =>
        app.getCard(translateKey('scenes.card.editLabel', { name: 'Open up' })).click(),
      captureScreen('scene-editor'),
    ],
  },
  {
    name: 'doors',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('access.title'),
      captureScreen('doors'),
      pressEntity('Main entrance'),
      captureScreen('door-sheet'),
      closeSheet,
      ...visitSheet('access.invite', 'invite-sheet'),
      pressControl('access.segments.log'),
      captureScreen('access-log'),
    ],
  },
  {
    name: 'people',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('access.title'),
      pressControl('access.segments.people'),
      captureScreen('people'),
      pressEntity('kim@example.com'),
      captureScreen('invitation'),
      goBack,
      pressEntity('Aisha Rahman'),
      captureScreen('person'),
      ...visitSheet('grants.give', 'grant-sheet'),
      goBack,
      pressEntity('Cleaners'),
      pressControl('people.list.openGroup'),
      captureScreen('group'),
    ],
  },
  {
    name: 'alerts and cameras',
    role: 'owner',
    steps: [
      pressEntity('Green Basket Market'),
      selectTab('alerts.title'),
      captureScreen('alerts'),
      ({ app }) =>
        app
          .getText(/Motion sensor/)
          .first()
          .click(),
      captureScreen('alert-detail'),
      goBack,
      pressControl('alerts.cameras'),
      captureScreen('cameras'),
      pressEntity('Dock camera'),
      captureScreen('camera-view'),
    ],
  },
  {
    name: 'settings',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('settings.title'),
      captureScreen('settings'),
      ...visitScreen('energyPolicy.title', 'energy-policy'),
      ...visitScreen('schedules.closedDays.title', 'closed-days'),
      ...visitScreen('notifications.title', 'notification-settings'),
      ({ app }) => app.getCard('Harbour Point Office').last().click(),
      captureScreen('site-details'),
    ],
  },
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
    name: 'occupant',
    role: 'occupant',
    setup: [
      ({ page }) => page.context().grantPermissions(['geolocation']),
      ({ page }) =>
        page.context().setGeolocation({ latitude: 1.28395, longitude: 103.8515, accuracy: 5 }),
    ],
    steps: [
      openOffice,
      captureScreen('occupant-home'),
      pressControl('settings.positioning.enable'),
      ({ app, translateKey }) =>
        app.getText(translateKey('settings.positioning.nearest', { meters: '6' })).waitFor(),
      scrollVertically(-3000),
      captureScreen('occupant-nearest-door'),
      pressControl('occupant.history'),
      captureScreen('access-history'),
    ],
  },
];
