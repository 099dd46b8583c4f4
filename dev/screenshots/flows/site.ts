import {
  captureScreen,
  fillField,
  type Flow,
  openOffice,
  pressControl,
  respondWithError,
  selectTab,
  stubApi,
  visitScreen,
  visitSheet,
  waitForText,
} from '../steps';

const EMPTY_PAGE = { next: null, previous: null, results: [] };

export const SITE_FLOWS: Flow[] = [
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
];
