import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressText, renderPerson } from '@/features/people/test-utils';
import {
  buildApiError,
  buildGrant,
  buildGroup,
  buildInvitedMembership,
  buildMembership,
  buildSite,
  buildZone,
  SITE_ID,
} from '@dev/fake-api';

jest.useFakeTimers();

const occupant = buildMembership();

it('shows the week, and own and inherited grants', async () => {
  await renderPerson({
    ...occupant,
    week: [{ date: '2027-03-01', segments: [{ startMinute: 540, endMinute: 720 }] }],
    grants: [
      buildGrant({ doorName: 'Store room', membershipId: occupant.id }),
      buildGrant({
        doorName: 'Main entrance',
        membershipId: null,
        groupId: 'group-0',
        groupName: 'Cleaners',
      }),
    ],
  });

  for (const text of [
    'When Rosa can get in',
    'This week',
    'Store room',
    'Main entrance',
    /Cleaners/,
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText(/Monday.*09:00.*12:00/)).toBeOnTheScreen();
});

it("requests only this person's entries", async () => {
  const { api } = await renderPerson(occupant);

  await waitFor(() =>
    expect(api.getRequests('listAccessEvents')[0]?.query.userId).toBe(occupant.userId),
  );
});

it('shows unrestricted access after a promotion', async () => {
  await renderPerson(occupant);

  await pressText('Role');
  await pressText('Manager');
  await pressText('Make manager');

  expect(await screen.findByText('All doors, at any time')).toBeOnTheScreen();
  expect(screen.queryByText('Give door access')).not.toBeOnTheScreen();
});

it('names what a demotion removes before saving it', async () => {
  const { api } = await renderPerson(buildMembership({ role: 'manager' }));

  await pressText('Role');
  await pressText('Occupant');

  expect(screen.getByText(/will no longer manage this site/)).toBeOnTheScreen();
  expect(api.getRequests('updateMembership')).toEqual([]);
});

it('clears the zone', async () => {
  const zone = buildZone({ name: 'Reception' });
  const { api } = await renderPerson({ ...occupant, zoneId: zone.id }, { zones: [zone] });

  await pressText('Reception');
  await pressText('No zone');

  await waitFor(() =>
    expect(api.getRequests('updateMembership')[0]?.body).toEqual({ zoneId: null }),
  );
  expect(await screen.findByText('No zone')).toBeOnTheScreen();
});

it('sets the groups of a person who has not joined', async () => {
  const group = buildGroup({ name: 'Staff' });
  const { api } = await renderPerson(buildInvitedMembership(), { groups: [group] });

  await pressText('No groups');
  await pressText('Staff');
  await pressText('Save');

  await waitFor(() => expect(screen.queryByText('No groups')).not.toBeOnTheScreen());
  expect(api.data.memberships[0]?.groupIds).toEqual([group.id]);
});

it('revokes after confirmation and closes the page', async () => {
  const { api, navigation } = await renderPerson(occupant);
  await pressText('Revoke access');
  expect(await screen.findByText(/door access, groups and zone are removed/)).toBeOnTheScreen();

  await pressText('Revoke');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Zones'));
  expect(api.data.memberships[0]?.status).toBe('revoked');
});

it('shows why a revocation failed', async () => {
  const { api } = await renderPerson(occupant);
  api.fail('revokeMembership', buildApiError(403, 'manager_required'));

  await pressText('Revoke access');
  await pressText('Revoke');

  expect(await screen.findByText('Only an owner or a manager can do this.')).toBeOnTheScreen();
});

it('cancels an invitation', async () => {
  await renderPerson(buildInvitedMembership());

  await pressText('Cancel invitation');
  await pressText('Yes, cancel it');

  expect(await screen.findByText('Invitation for kim@example.com cancelled')).toBeOnTheScreen();
});

it('closes when the person is revoked from another phone', async () => {
  const { api, socket, navigation } = await renderPerson(occupant);

  api.data.memberships = [];
  await socket.emit('access:update', { siteId: SITE_ID });

  expect(await screen.findByText('Rosa Santos no longer has access')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.name).toBe('Zones');
});

it('transfers ownership after confirmation', async () => {
  await renderPerson(occupant);
  fireEvent.press(screen.getByLabelText('Person options'));
  await pressText('Transfer ownership');
  expect(await screen.findByText(/You become a manager of Harbour Point/)).toBeOnTheScreen();

  await pressText('Transfer');

  expect(await screen.findByText('Rosa Santos is now the owner')).toBeOnTheScreen();
  expect(await screen.findByText('All doors, at any time')).toBeOnTheScreen();
});

it('offers a manager no change to the owner', async () => {
  await renderPerson(buildMembership({ role: 'owner' }), {
    sites: [buildSite({ role: 'manager' })],
  });

  expect(screen.queryAllByRole('button', { name: /Role|Groups|Zone|Revoke/ })).toHaveLength(0);
});
