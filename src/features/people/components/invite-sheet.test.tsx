import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { InviteSheet } from '@/features/people/components/invite-sheet';
import { pressText } from '@/features/people/test-utils';
import { fillField, pressButton } from '@/lib/input-test-utils';
import { type RenderOptions, renderScreen } from '@/lib/test-utils';
import {
  buildApiError,
  buildDoor,
  buildGroup,
  buildInvitedMembership,
  buildMembership,
  buildZone,
  SITE_ID,
} from '@dev/fake-api';

jest.useFakeTimers();

function OpenInviteSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return <InviteSheet siteId={SITE_ID} isOpen={isOpen} onClose={() => setIsOpen(false)} />;
}

async function renderFilledSheet(emails: string, options?: RenderOptions) {
  const app = await renderScreen(<OpenInviteSheet />, options);
  await fillField('E-mail addresses', emails);
  return app;
}

it('sends the parsed addresses with the role, groups and zone', async () => {
  const group = buildGroup({ name: 'Staff' });
  const zone = buildZone();
  const { api } = await renderFilledSheet(
    'Kim <KIM@example.com>; tom@example.com\nkim@example.com',
    {
      data: { groups: [group], zones: [zone] },
    },
  );

  for (const text of ['Manager', 'Staff', 'No zone', 'Open office', 'Send 2 invitations']) {
    await pressText(text);
  }

  expect(await screen.findByText('2 invitations sent')).toBeOnTheScreen();
  expect(api.getRequests('createInvitations')[0]?.body).toEqual({
    emails: ['kim@example.com', 'tom@example.com'],
    role: 'manager',
    groupIds: [group.id],
    zoneId: zone.id,
  });
});

it('explains the selected role', async () => {
  await renderFilledSheet('kim@example.com');

  await pressText('Manager');

  expect(await screen.findByText(/Opens every door at any time/)).toBeOnTheScreen();
});

it('shows the code of a single invitation', async () => {
  await renderFilledSheet('kim@example.com');

  await pressButton('Send invitation');

  expect(await screen.findByText('7KQ4-M2XP-9RTD')).toBeOnTheScreen();
});

it('gives door access to the person who was just invited', async () => {
  const { api } = await renderFilledSheet('kim@example.com', { data: { doors: [buildDoor()] } });
  await pressButton('Send invitation');

  await pressButton('Give door access');
  await pressButton('Give access to 1 door');

  await screen.findByText('Access given to 1 door');
  expect(api.data.grants).toMatchObject([{ membershipId: api.data.memberships[0]?.id }]);
});

it('names the skipped addresses with their reasons', async () => {
  await renderFilledSheet('kim@example.com rosa@example.com', {
    data: { memberships: [buildInvitedMembership(), buildMembership()] },
  });

  await pressButton('Send 2 invitations');

  expect(await screen.findByText('No invitations sent')).toBeOnTheScreen();
  expect(screen.getByText('Already invited: kim@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Already a member: rosa@example.com')).toBeOnTheScreen();
});

it('names an invalid address, keeps the text and sends nothing', async () => {
  const { api } = await renderFilledSheet('kim@example.com, Tom@example');

  await pressButton('Send invitation');

  expect(await screen.findByText("“Tom@example” isn't an e-mail address.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('kim@example.com, Tom@example')).toBeOnTheScreen();
  expect(api.getRequests('createInvitations')).toEqual([]);
});

it('keeps the text when the server refuses', async () => {
  const { api } = await renderFilledSheet('kim@example.com');
  api.fail('createInvitations', buildApiError(429, 'throttled'));

  await pressButton('Send invitation');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('kim@example.com')).toBeOnTheScreen();
});

it('asks before discarding typed addresses', async () => {
  await renderFilledSheet('kim@example.com');

  await pressButton('Close');

  expect(
    await screen.findByText('Discard changes?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('disables sending while offline', async () => {
  await renderFilledSheet('kim@example.com', { hasNetwork: false });

  expect(
    await screen.findByRole('button', { name: 'Send invitation', disabled: true }),
  ).toBeOnTheScreen();
});
