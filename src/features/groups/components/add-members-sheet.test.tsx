import { screen, waitFor } from '@testing-library/react-native';

import { AddMembersSheet } from '@/features/groups/components/add-members-sheet';
import { pressText } from '@/features/people/test-utils';
import { fillField } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, buildGroup, buildMembership, SITE_ID } from '@dev/fake-api';

jest.useFakeTimers();

const group = buildGroup();
const rosa = buildMembership();
const tom = buildMembership({ displayName: 'Tom Becker' });
const groupMember = buildMembership({ displayName: 'Priya Rao', groupIds: [group.id] });

function renderSheet() {
  return renderScreen(
    <AddMembersSheet siteId={SITE_ID} group={group} isOpen onClose={jest.fn()} />,
    { data: { groups: [group], memberships: [groupMember, rosa, tom] } },
  );
}

it('keeps the selection across searches', async () => {
  const { api } = await renderSheet();
  await pressText('Rosa Santos');
  await fillField('Search people', 'tom');
  await waitFor(() => expect(screen.queryByText('Rosa Santos')).not.toBeOnTheScreen());

  await pressText('Tom Becker');
  await pressText('Add 2 people');

  await screen.findByText('2 people added');
  expect(api.getRequests('updateAccessGroup')[0].body).toEqual({
    addMembershipIds: [rosa.id, tom.id],
  });
});

it("disables the group's members", async () => {
  await renderSheet();

  expect(await screen.findByRole('checkbox', { name: /Priya Rao/ })).toBeDisabled();
});

it('keeps the selection when saving fails', async () => {
  const { api } = await renderSheet();
  api.fail('updateAccessGroup', buildApiError(500, 'error'));

  await pressText('Rosa Santos');
  await pressText('Add 1 person');

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Rosa Santos/ })).toBeChecked();
});
