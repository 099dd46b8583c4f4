import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PeopleList } from '@/features/people/components/people-list';
import { pressText } from '@/features/people/test-utils';
import { pressButton } from '@/lib/input-test-utils';
import { accountStorage } from '@/lib/storage';
import { renderApp, type RenderOptions, renderScreen } from '@/lib/test-utils';
import {
  buildApiError,
  buildGroup,
  buildInvitedMembership,
  buildMembership,
  buildZone,
  SITE_ID,
} from '@dev/fake-api';

const zone = buildZone();
const group = buildGroup({ name: 'Cleaners', memberCount: 1 });
const owner = buildMembership({ userId: 'user-0', displayName: 'Alex Tran', role: 'owner' });
const occupant = buildMembership({ groupIds: [group.id], doorCount: 2, zoneId: zone.id });
const invitation = buildInvitedMembership({ expiresAt: '2027-03-03T15:00:00+07:00' });
const data = { memberships: [invitation, owner, occupant], groups: [group], zones: [zone] };
const residents = Array.from({ length: 2000 }, (_, index) =>
  buildMembership({ displayName: `Resident ${index}` }),
);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T14:20:00+07:00') }));

function renderList(options: RenderOptions = {}) {
  return renderScreen(<PeopleList siteId={SITE_ID} />, { data, ...options });
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), text);
}

it('lists invitations and members in sections', async () => {
  await renderList();

  for (const text of [
    'Invited',
    'No doors yet · Expires in 2 days',
    'Active',
    'Alex Tran (you)',
    'Owner · All doors',
    'Cleaners · 2 doors · Open office',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByPlaceholderText('Search 3 people')).toBeOnTheScreen();
});

it('debounces typing into one trimmed search', async () => {
  const { api } = await renderList();
  await screen.findByText('Alex Tran (you)');

  ['r', 'ro', 'ros '].forEach(typeSearch);

  await waitFor(() => expect(screen.queryByText('Alex Tran (you)')).not.toBeOnTheScreen());
  const searches = api.getRequests('listMemberships').map(({ query }) => query.search);
  expect(searches.filter(Boolean)).toEqual(['ros']);
});

it('keeps the previous results while a search loads', async () => {
  const { api } = await renderList();
  await screen.findByText('Rosa Santos');
  const sendResponse = api.delay('listMemberships');

  typeSearch('zoe');

  await waitFor(() => expect(api.getRequests('listMemberships').at(-1)?.query.search).toBe('zoe'));
  expect(screen.getByText('Rosa Santos')).toBeOnTheScreen();
  sendResponse();
  expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
});

it('filters by group until the group is deleted', async () => {
  const { api, socket } = await renderList();
  await screen.findByText('Alex Tran (you)');
  await pressText('Cleaners 1');
  await waitFor(() => expect(screen.queryByText('Alex Tran (you)')).not.toBeOnTheScreen());

  api.data.groups = [];
  await socket.emit('access:update', { siteId: SITE_ID });

  expect(await screen.findByText('Alex Tran (you)')).toBeOnTheScreen();
});

it("opens the selected group's page", async () => {
  const { navigation } = await renderApp({
    route: { name: 'SiteHome', params: { siteId: SITE_ID, screen: 'Access' } },
    data,
  });
  await pressText('People');
  await pressText('Cleaners 1');

  await pressText('Manage doors and members');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Group',
    params: { groupId: group.id },
  });
});

it('opens the group form from the "New group" chip', async () => {
  await renderList();

  await pressText('New group');

  expect(await screen.findByText('Create group')).toBeOnTheScreen();
});

it('virtualises 2,000 people and requests the next page at the end', async () => {
  const { api } = await renderList({ data: { memberships: residents } });
  await screen.findByText('Show more');

  fireEvent(screen.getByText('Resident 0'), 'endReached');

  await waitFor(() => expect(api.getRequests('listMemberships').at(-1)?.query.cursor).toBe('50'));
  expect(screen.getAllByText(/^Resident/).length).toBeLessThan(50);
});

describe('with two pages loaded', () => {
  async function renderTwoPages() {
    const app = await renderList({ data: { memberships: residents.slice(0, 100) } });
    await pressText('Show more');
    await waitFor(() => expect(screen.queryByText('Show more')).not.toBeOnTheScreen());
    return app;
  }

  it('refetches only the first page', async () => {
    const { api, queryClient } = await renderTwoPages();
    const requestCount = api.getRequests('listMemberships').length;

    await act(() => queryClient.refetchQueries());

    expect(api.getRequests('listMemberships')).toHaveLength(requestCount + 1);
  });

  it('persists only the first page', async () => {
    await renderTwoPages();

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(accountStorage.getString('query-cache')).toContain('Resident 49');
    expect(accountStorage.getString('query-cache')).not.toContain('Resident 50');
  });
});

it('keeps the loaded rows when the next page fails', async () => {
  const { api } = await renderList({ data: { memberships: residents } });
  await screen.findByText('Show more');
  api.fail('listMemberships', buildApiError(429, 'throttled'));

  await pressText('Show more');

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByText('Resident 0')).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  const { api } = await renderList({
    prepareApi: (fakeApi) => fakeApi.fail('listMemberships', buildApiError(500, 'error')),
  });
  await screen.findByText("Couldn't load this");
  api.restore('listMemberships');

  await pressText('Retry');

  expect(await screen.findByText('Rosa Santos')).toBeOnTheScreen();
});

it('resends an invitation from its row', async () => {
  await renderList();

  await pressButton('Resend the invitation to kim@example.com');

  expect(await screen.findByText(/Expires in 7 days/)).toBeOnTheScreen();
});

it('prompts the only member to invite someone', async () => {
  await renderList({ data: { memberships: [owner] } });

  await pressText('Invite someone');

  expect(await screen.findByLabelText('E-mail addresses')).toBeOnTheScreen();
});
