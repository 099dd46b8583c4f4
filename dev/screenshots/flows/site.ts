import type { Device, Gateway, Site } from '@/api/generated';

import {
  captureScreen,
  closeSheet,
  EMPTY_PAGE,
  fillField,
  type Flow,
  goBack,
  openOffice,
  pressControl,
  pressEntity,
  respondWithError,
  scrollVertically,
  selectTab,
  type Step,
  stubApi,
  visitScreen,
  visitSheet,
  waitForText,
} from '../steps';

const OUTAGE_DURATION_MS = 40 * 60_000;

const OPEN_SETTINGS_STEPS = [openOffice, selectTab('settings.title')];
const scrollToEnd = scrollVertically(3000);

function openSiteDetails(siteName: string): Step {
  return ({ app }) => app.getCard(siteName).filter({ hasText: '·' }).click();
}

/** Keeps the IANA names, which the Vietnamese variant would lengthen like every other name. */
const bypassTimezones = stubApi('GET', '/timezones', (route) => route.continue());

/** Lists the site's gateway as offline, and a second one that has never connected. */
const stubDisconnectedGateways: Step = (context) =>
  stubApi('GET', '/sites/*/gateways', async (route) => {
    const [gateway]: [Gateway] = await (await route.fetch()).json();
    const offlineGateway: Gateway = {
      ...gateway,
      name: context.formatName(gateway.name),
      status: 'offline',
      lastSeenAt: new Date(Date.now() - OUTAGE_DURATION_MS).toISOString(),
    };
    const waitingGateway: Gateway = {
      ...offlineGateway,
      id: 'waiting-gateway',
      name: context.formatName('Roof gateway'),
      firmware: '',
      lastSeenAt: null,
    };
    await route.fulfill({ json: [offlineGateway, waitingGateway] });
  })(context);

const stubOfflineDevices: Step = (context) =>
  stubApi('GET', '/sites/*/devices', async (route) => {
    const devices: Device[] = await (await route.fetch()).json();
    await route.fulfill({
      json: devices.map((device) => ({
        ...device,
        name: context.formatName(device.name),
        state: 'offline',
      })),
    });
  })(context);

const stubSitesWithoutAlerts: Step = (context) =>
  stubApi('GET', '/sites', async (route) => {
    const sites: Site[] = await (await route.fetch()).json();
    await route.fulfill({
      json: sites.map((site) => ({
        ...site,
        name: context.formatName(site.name),
        summary: { ...site.summary, openAlertCount: 0 },
      })),
    });
  })(context);

export const SITE_FLOWS: Flow[] = [
  {
    name: 'signed out',
    steps: [
      waitForText('auth.signIn.title'),
      captureScreen('sign-in'),
      ...visitScreen('auth.signUp.submit', 'sign-up'),
      ...visitScreen('invitations.useCode', 'join-site'),
      fillField('auth.fields.email', 'alex@example.com'),
      pressControl('auth.signIn.forgotPassword'),
      captureScreen('forgot-password'),
      pressControl('auth.reset.hasCode'),
      captureScreen('reset-password'),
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
    name: 'site list loading',
    role: 'owner',
    setup: [stubApi('GET', '/sites', () => undefined)],
    steps: [captureScreen('state-loading-sites', waitForText('sites.title'))],
  },
  {
    name: 'site list and creation',
    role: 'owner',
    setup: [bypassTimezones, ({ page }) => page.context().grantPermissions([])],
    steps: [
      waitForText('sites.title'),
      captureScreen('site-list'),
      pressControl('sites.create'),
      captureScreen('create-site'),
      pressControl('sites.form.timezone'),
      captureScreen('timezone-sheet'),
      closeSheet,
      pressControl('sites.location.use'),
      waitForText('sites.location.refused'),
      scrollToEnd,
      captureScreen('state-site-location-denied'),
      pressControl('sites.create'),
      captureScreen('state-invalid-site', waitForText('sites.form.invalid')),
    ],
  },
  {
    name: 'account',
    role: 'owner',
    steps: [
      pressControl('sites.account'),
      captureScreen('account'),
      ...visitSheet('account.password.action', 'password-sheet'),
      scrollToEnd,
      captureScreen('account-bottom'),
      ...visitSheet('account.signOutEverywhere.action', 'sign-out-sheet'),
      pressControl('account.delete.action'),
      captureScreen('owned-sites-sheet'),
    ],
  },
  {
    name: 'account deletion',
    role: 'occupant',
    steps: [
      pressControl('sites.account'),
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
      stubSitesWithoutAlerts,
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
    setup: [bypassTimezones],
    steps: [
      ...OPEN_SETTINGS_STEPS,
      captureScreen('settings'),
      openSiteDetails('Harbour Point Office'),
      captureScreen('site-details'),
      goBack,
      ...visitScreen('energyPolicy.title', 'energy-policy'),
      ...visitScreen('schedules.closedDays.title', 'closed-days'),
      ...visitScreen('notifications.title', 'notification-settings'),
      scrollToEnd,
      captureScreen('settings-bottom'),
      ...visitSheet('settings.language.title', 'language-sheet'),
      ...visitSheet('sites.delete.action', 'delete-site-sheet'),
      ({ app }) => app.disconnectNetwork(),
      scrollVertically(-3000),
      captureScreen('state-offline-settings', waitForText('errors.offline.bannerTitle')),
    ],
  },
  {
    name: 'manager settings',
    role: 'owner',
    setup: [
      ({ page }) =>
        page.addInitScript(() => localStorage.setItem('notification-permission', 'refused')),
    ],
    steps: [
      // The owner login is a manager of this site.
      pressEntity('Riverside Car Park'),
      selectTab('settings.title'),
      openSiteDetails('Riverside Car Park'),
      captureScreen('site-details-read-only', waitForText('sites.details.ownerOnly')),
      goBack,
      ...visitScreen('notifications.title', 'state-notifications-denied'),
      pressControl('sites.leave.action'),
      captureScreen('leave-site-sheet'),
    ],
  },
  {
    name: 'disconnected gateways',
    role: 'owner',
    setup: [stubDisconnectedGateways, stubOfflineDevices],
    steps: [
      ...OPEN_SETTINGS_STEPS,
      captureScreen('state-disconnected-gateways'),
      pressEntity('Level 2 gateway'),
      captureScreen('state-offline-gateway'),
      ...visitSheet('settings.gateway.remove.action', 'remove-gateway-sheet'),
      goBack,
      pressEntity('Roof gateway'),
      scrollToEnd,
      captureScreen('state-waiting-gateway'),
    ],
  },
];
