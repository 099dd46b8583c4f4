import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pickDateTime, pressButton, toggleCheckbox } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import {
  buildApiError,
  buildDoor,
  buildGrant,
  buildGroup,
  buildMembership,
  SITE_ID,
} from '@dev/fake-api';

jest.useFakeTimers();

const GROUP = buildGroup({ name: 'Residents', memberCount: 200 });
const GRANT = buildGrant({ groupId: GROUP.id });

function renderGroup(data) {
  return renderApp({
    route: { name: 'Group', params: { siteId: SITE_ID, groupId: GROUP.id } },
    data: { groups: [GROUP], ...data },
  });
}

describe('grants', () => {
  it('gives the group every door in one request', async () => {
    const doors = ['Lobby', 'Gym', 'Pool', 'Garage', 'Roof'].map((name) => buildDoor({ name }));
    const { api } = await renderGroup({ doors });

    await pressButton('Give door access');
    await pressButton('Select all');
    await pressButton('Give access to 5 doors');

    await waitFor(() => expect(screen.getAllByText('Always')).toHaveLength(5));
    expect(api.getRequests('createDoorGrants')).toHaveLength(1);
  });

  it('extends a grant', async () => {
    await renderGroup({ grants: [GRANT] });

    await pressButton(/Main entrance/);
    await pickDateTime('Until', '19:00');
    await pressButton('Save');

    expect(await screen.findByText('Mon–Fri 08:00 – 19:00')).toBeOnTheScreen();
  });

  it('deletes a grant after confirmation', async () => {
    await renderGroup({ grants: [GRANT] });

    await pressButton(/Main entrance/);
    await pressButton('Remove');
    await pressButton('Remove access');

    expect(await screen.findByText('No door access yet')).toBeOnTheScreen();
  });
});

describe('members', () => {
  it('adds several people at once', async () => {
    await renderGroup({
      memberships: ['Ana', 'Ben'].map((displayName) => buildMembership({ displayName })),
    });

    await pressButton('Add people');
    await toggleCheckbox(/Ana/);
    await toggleCheckbox(/Ben/);
    await pressButton(/^Add 2/);

    expect(await screen.findAllByLabelText(/^Remove (Ana|Ben)$/)).toHaveLength(2);
  });

  it('removes a member after confirmation', async () => {
    await renderGroup({ memberships: [buildMembership({ groupIds: [GROUP.id] })] });

    await pressButton('Remove Rosa Santos');
    await pressButton('Remove from group');

    expect(await screen.findByText('Nobody in this group yet')).toBeOnTheScreen();
  });

  it('requests the next page of members', async () => {
    const memberships = Array.from({ length: 51 }, () => buildMembership({ groupIds: [GROUP.id] }));
    const { api } = await renderGroup({ memberships });

    await pressButton('Show more');

    expect(api.getRequests('listMemberships').at(-1).query).toMatchObject({
      groupId: GROUP.id,
      cursor: '50',
    });
  });
});

it('renames the group', async () => {
  await renderGroup({});

  await pressButton('Group options');
  await pressButton(/Rename group/);
  await fillField('Group name', 'Tower A');
  await pressButton('Save');

  expect(await screen.findByText('Tower A')).toBeOnTheScreen();
});

describe('deleting the group', () => {
  async function openConfirmation() {
    const result = await renderGroup({
      grants: [GRANT, buildGrant({ groupId: GROUP.id, doorName: 'Gym' })],
    });
    await pressButton('Group options');
    await pressButton(/Delete group/);
    return result;
  }

  it('names the doors that the members lose', async () => {
    await openConfirmation();

    expect(
      await screen.findByText(/^200 people lose this group's access to Main entrance and Gym/),
    ).toBeOnTheScreen();
  });

  it('returns to the previous screen', async () => {
    const { api, navigation } = await openConfirmation();

    await pressButton('Delete group');

    await waitFor(() => expect(navigation.getCurrentRoute().name).not.toBe('Group'));
    expect(api.data.groups).toEqual([]);
  });

  it('shows a failure in the confirmation', async () => {
    const { api } = await openConfirmation();
    api.fail('deleteAccessGroup', buildApiError(403, 'manager_required'));

    await pressButton('Delete group');

    expect(await screen.findByText('Only an owner or a manager can do this.')).toBeOnTheScreen();
  });
});

it('reports a group that no longer exists', async () => {
  await renderGroup({ groups: [] });

  expect(await screen.findByText('This group no longer exists')).toBeOnTheScreen();
});
