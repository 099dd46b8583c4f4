import { PersonPickerSheet } from '@/features/people/components/person-picker-sheet';
import { selectOption } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildMembership, SITE_ID } from '@dev/fake-api';

jest.useFakeTimers();

const formerMember = buildMembership({ displayName: 'Victor Chua', status: 'revoked' });

async function renderPicker() {
  const onSelect = jest.fn();
  await renderScreen(
    <PersonPickerSheet
      siteId={SITE_ID}
      title="Person"
      isOpen
      onClose={jest.fn()}
      onSelect={onSelect}
    />,
    { data: { memberships: [buildMembership(), formerMember] } },
  );
  return onSelect;
}

it('selects a former member', async () => {
  const onSelect = await renderPicker();

  await selectOption('Former');
  await selectOption(/Victor Chua/);

  expect(onSelect).toHaveBeenCalledWith(formerMember);
});

it('selects null for Everyone', async () => {
  const onSelect = await renderPicker();

  await selectOption(/Everyone/);

  expect(onSelect).toHaveBeenCalledWith(null);
});
