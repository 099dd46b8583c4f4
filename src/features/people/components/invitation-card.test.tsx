import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import QRCode from 'react-native-qrcode-svg';

import type { MembershipDetail } from '@/api/generated';
import { InvitationCard } from '@/features/people/components/invitation-card';
import { pressText, renderPerson } from '@/features/people/test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, buildInvitedMembership } from '@dev/fake-api';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.useFakeTimers();

const invitation = buildInvitedMembership();

function renderCard(overrides: Partial<MembershipDetail> = {}) {
  return renderScreen(<InvitationCard invitation={{ ...invitation, ...overrides }} />);
}

it('encodes the link in the QR code', async () => {
  await renderCard();
  await screen.findByLabelText('QR code of the invitation link');

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(invitation.inviteLink);
});

it('copies the code', async () => {
  await renderCard();

  await pressText('Copy');

  expect(await screen.findByText('Code copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('7KQ4-M2XP-9RTD');
});

it("shares the link with the site's name", async () => {
  const { adapters } = await renderPerson(invitation);

  await pressText('Share');

  expect(adapters.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`Join Harbour Point Office on Luxward: ${invitation.inviteLink}`),
  );
});

it('hides an expired code', async () => {
  await renderCard({ expiresAt: '2020-01-01T00:00:00+07:00' });

  expect(await screen.findByText(/This code no longer works/)).toBeOnTheScreen();
  expect(screen.queryByText('7KQ4-M2XP-9RTD')).not.toBeOnTheScreen();
});

it("shows a code after resending another manager's invitation", async () => {
  await renderPerson({ ...invitation, inviteCode: null, inviteLink: null });
  expect(screen.getByText(/Only the person who sent this invitation/)).toBeOnTheScreen();

  await pressText('Resend');

  expect(await screen.findByText('7KQ4-M2XP-9RTD')).toBeOnTheScreen();
});

it('reports a failed resend', async () => {
  const { api } = await renderCard();
  api.fail('resendInvitation', buildApiError(429, 'throttled'));

  await pressText('Resend');

  expect(await screen.findByText("Couldn't resend the invitation")).toBeOnTheScreen();
});
