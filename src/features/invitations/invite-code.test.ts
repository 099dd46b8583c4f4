import { parseInviteCode } from '@/features/invitations/invite-code';

it.each([
  'ABCD-2345-WXYZ',
  ' abcd 2345–wxyz\n',
  'https://example.com/join#ABCD-2345-WXYZ',
  'luxward://join/ABCD2345WXYZ',
])('parses %j', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD-2345-WXYZ');
});

it.each(['', 'ABCD-2345', 'ABCD-2345-WXYZ-2', 'https://example.com/ABCD2345WXYZ'])(
  'rejects %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
