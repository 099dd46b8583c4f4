import { buildInvitationPreview } from '../../fake-api/features/invitations';
import { buildInvitedMembership } from '../../fake-api/features/people';
import {
  captureScreen,
  closeSheet,
  fillField,
  EMPTY_PAGE,
  type Flow,
  goBack,
  openOffice,
  pressControl,
  pressEntity,
  respondWithError,
  scrollVertically,
  selectTab,
  stubApi,
  visitSheet,
  waitForText,
} from '../steps';

const OPEN_ACCESS_STEPS = [openOffice, selectTab('access.title')];
const OPEN_PEOPLE_STEPS = [...OPEN_ACCESS_STEPS, pressControl('access.segments.people')];

const stubOwnerAsOnlyMember = stubApi('GET', '/sites/*/memberships*', async (route) => {
  const response = await route.fetch();
  const page: { results: { role: string }[] } = await response.json();
  const results = page.results.filter((result) => result.role === 'owner');
  await route.fulfill({ json: { results, count: results.length, nextCursor: null } });
});

export const ACCESS_FLOWS: Flow[] = [
  {
    name: 'doors and log',
    role: 'owner',
    steps: [
      ...OPEN_ACCESS_STEPS,
      captureScreen('doors'),
      pressEntity('Main entrance'),
      captureScreen('door-sheet'),
      closeSheet,
      pressControl('access.segments.log'),
      captureScreen('access-log'),
      ...visitSheet('access.filters.person', 'log-person-sheet'),
      pressControl('access.filters.dates'),
      captureScreen('log-dates-sheet'),
      stubApi('GET', '/sites/*/access-events*', (route) => route.fulfill({ json: EMPTY_PAGE })),
      ({ app, translateKey }) =>
        app.getButton(translateKey('access.filters.lastDays', { dayCount: '7' })).click(),
      captureScreen('state-empty-log', waitForText('access.log.noMatches.title')),
    ],
  },
  {
    name: 'door in flight',
    role: 'owner',
    steps: [
      ...OPEN_ACCESS_STEPS,
      pressControl('access.button.idle'),
      captureScreen('state-in-flight', waitForText('access.status.waiting')),
    ],
  },
  {
    name: 'people',
    role: 'owner',
    steps: [
      ...OPEN_PEOPLE_STEPS,
      captureScreen('people'),
      ...visitSheet('access.invite', 'invite-sheet'),
      pressEntity('kim@example.com'),
      captureScreen('invitation'),
      goBack,
      pressEntity('Cleaners'),
      pressEntity('Rosa Santos'),
      captureScreen('person'),
      scrollVertically(3000),
      captureScreen('person-end'),
      pressControl('people.revoke.member.action'),
      captureScreen('revoke-sheet'),
    ],
  },
  {
    name: 'loading person',
    role: 'owner',
    setup: [stubApi('GET', '/memberships/*', () => undefined)],
    steps: [
      ...OPEN_PEOPLE_STEPS,
      pressEntity('Aisha Rahman'),
      captureScreen('state-loading-person', waitForText('people.person.title')),
    ],
  },
  {
    name: 'groups and grants',
    role: 'owner',
    steps: [
      ...OPEN_PEOPLE_STEPS,
      pressEntity('Cleaners'),
      pressControl('people.list.openGroup'),
      captureScreen('group'),
      ...visitSheet('groups.members.add', 'add-members-sheet'),
      pressEntity('Main entrance'),
      captureScreen('grant-edit-sheet'),
      closeSheet,
      pressControl('grants.give'),
      captureScreen('grant-sheet'),
      pressControl('grants.presets.singleDay'),
      captureScreen('grant-single-day-sheet'),
      pressControl('grants.disarm.label'),
      captureScreen('disarm-sheet'),
    ],
  },
  {
    name: 'first invitation',
    role: 'owner',
    setup: [
      stubOwnerAsOnlyMember,
      stubApi('GET', '/sites/*/access-groups', (route) => route.fulfill({ json: [] })),
      stubApi('POST', '/sites/*/memberships/batch', (route) => {
        const siteId = new URL(route.request().url()).pathname.split('/').at(-3);
        const invited = [buildInvitedMembership({ siteId })];
        return route.fulfill({ json: { invited, skipped: [] } });
      }),
    ],
    steps: [
      ...OPEN_PEOPLE_STEPS,
      captureScreen('state-empty-people', waitForText('people.list.onlyYouTitle')),
      pressControl('people.list.inviteFirst'),
      fillField('people.invite.emails', 'kim@example.com'),
      ({ page }) => page.getByRole('dialog').getByRole('button').last().click(),
      captureScreen('invite-result-sheet', waitForText('people.invitation.code')),
    ],
  },
  {
    name: 'joining',
    setup: [
      stubApi('POST', '/invitations/preview', (route) =>
        route.fulfill({ json: buildInvitationPreview({ hasAccount: false }) }),
      ),
    ],
    steps: [
      pressControl('invitations.useCode'),
      fillField('invitations.code.label', '7KQ4-M2XP-9RTD'),
      pressControl('invitations.code.submit'),
      captureScreen('join-site-preview', waitForText('invitations.signUp')),
    ],
  },
  {
    name: 'occupant home',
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
  {
    name: 'refused door',
    role: 'occupant',
    setup: [stubApi('POST', '/doors/*/open', respondWithError(403, 'outside_window'))],
    steps: [
      openOffice,
      pressControl('access.button.idle'),
      scrollVertically(),
      captureScreen('state-refused-door', waitForText('access.reasons.outside_window')),
    ],
  },
  {
    name: 'offline occupant',
    role: 'occupant',
    steps: [
      openOffice,
      waitForText('occupant.access.always'),
      ({ app }) => app.disconnectNetwork(),
      captureScreen('state-offline-occupant'),
    ],
  },
  {
    name: 'new occupant',
    role: 'occupant',
    setup: [stubApi('GET', '/sites/*/{zones,doors}', (route) => route.fulfill({ json: [] }))],
    steps: [
      openOffice,
      captureScreen('state-empty-occupant', waitForText('occupant.doors.emptyTitle')),
    ],
  },
  {
    name: 'location denied',
    role: 'occupant',
    setup: [({ page }) => page.context().grantPermissions([])],
    steps: [
      openOffice,
      pressControl('settings.positioning.enable'),
      captureScreen('state-location-denied', waitForText('settings.positioning.refused')),
    ],
  },
];
