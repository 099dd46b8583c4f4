import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, SITE_ID } from '@dev/fake-api';

import { GroupFormSheet } from './group-form-sheet';

jest.useFakeTimers();

async function submitName(name, options) {
  const onSaved = jest.fn();
  await renderScreen(
    <GroupFormSheet siteId={SITE_ID} isOpen onClose={jest.fn()} onSaved={onSaved} />,
    options,
  );
  await fillField('Group name', name);
  await pressButton('Create group');
  return onSaved;
}

it('creates a group with the trimmed name', async () => {
  const onSaved = await submitName('  Residents ');

  await waitFor(() =>
    expect(onSaved).toHaveBeenCalledWith(expect.objectContaining({ name: 'Residents' })),
  );
});

it('rejects a blank name', async () => {
  await submitName('  ');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('shows a duplicate name beside the field and keeps the text', async () => {
  const error = buildApiError(400, 'group_name_taken', 'name');

  await submitName('Staff', { prepareApi: (api) => api.fail('createAccessGroup', error) });

  expect(await screen.findByHintText('A group already has this name.')).toHaveDisplayValue('Staff');
});
