import { createInviteSchema } from '@/features/people/invite-schema';
import { i18n } from '@/lib/i18n';

function getEmailsError(emails: string) {
  const values = { emails, role: 'occupant', groupIds: [], zoneId: '' };
  return createInviteSchema(i18n.t).safeParse(values).error?.issues[0]?.message;
}

function buildEmailList(length: number) {
  return Array.from({ length }, (_, index) => `resident${index}@example.com`).join('\n');
}

it('requires an address', () => {
  expect(getEmailsError(' ,\n')).toBe('Enter at least one e-mail address.');
});

it('names the first invalid entry and counts the others', () => {
  expect(getEmailsError('kim@ rosa tom@example')).toBe(
    "“kim@” and 2 more aren't e-mail addresses.",
  );
});

it('limits a batch to 500 addresses', () => {
  expect(getEmailsError(buildEmailList(500))).toBeUndefined();
  expect(getEmailsError(buildEmailList(501))).toMatch(/up to 500 people.*has 501/);
});
