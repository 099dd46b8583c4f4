import { screen, waitFor } from '@testing-library/react-native';

import { PeoplePickerSheet } from '@/features/people/components/people-picker-sheet';
import { pressText } from '@/features/people/test-utils';
import { fillField } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildMembership, SITE_ID } from '@dev/fake-api';

jest.useFakeTimers();

const rosa = buildMembership();
const tom = buildMembership({ displayName: 'Tom Becker' });
const groupMember = buildMembership({ displayName: 'Priya Rao', groupIds: ['group-0'] });

async function renderPicker() {
  const handlers = { onClose: jest.fn(), onSubmit: jest.fn().mockResolvedValue(undefined) };
  await renderScreen(
    <PeoplePickerSheet
      siteId={SITE_ID}
      groupId="group-0"
      title="Add people"
      isOpen
      {...handlers}
    />,
    { data: { memberships: [groupMember, rosa, tom] } },
  );
  return handlers;
}

it('keeps the selection across searches', async () => {
  const { onClose, onSubmit } = await renderPicker();
  await pressText('Rosa Santos');
  await fillField('Search people', 'tom');
  await waitFor(() => expect(screen.queryByText('Rosa Santos')).not.toBeOnTheScreen());

  await pressText('Tom Becker');
  await pressText('Add 2 people');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSubmit).toHaveBeenCalledWith([rosa.id, tom.id]);
});

it("disables the group's members", async () => {
  await renderPicker();

  expect(await screen.findByRole('checkbox', { name: /Priya Rao/ })).toBeDisabled();
});

it('keeps the selection when saving fails', async () => {
  const { onSubmit } = await renderPicker();
  onSubmit.mockRejectedValue(new Error('Request failed'));

  await pressText('Rosa Santos');
  await pressText('Add 1 person');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Rosa Santos/ })).toBeChecked();
});
