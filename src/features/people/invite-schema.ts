import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseEmailList } from '@/features/people/email-list';
import { ASSIGNABLE_ROLES } from '@/features/people/permissions';

const MAX_BATCH_SIZE = 500;

function getEmailListError(text: string, t: TFunction): string | undefined {
  const { emails, invalidEntries } = parseEmailList(text);
  if (invalidEntries.length > 0) {
    return t('people.invite.emailsInvalid', {
      entry: invalidEntries[0],
      count: invalidEntries.length - 1,
    });
  }
  if (emails.length > MAX_BATCH_SIZE) {
    return t('people.invite.tooManyEmails', { max: MAX_BATCH_SIZE, count: emails.length });
  }
  return emails.length === 0 ? t('people.invite.emailsRequired') : undefined;
}

/** Validates the invite form and converts its values to an `InvitationBatchInput`. */
export function createInviteSchema(t: TFunction) {
  return z.object({
    emails: z
      .string()
      .superRefine((text, context) => {
        const message = getEmailListError(text, t);
        if (message) {
          context.addIssue({ code: 'custom', message });
        }
      })
      .transform((text) => parseEmailList(text).emails),
    role: z.enum(ASSIGNABLE_ROLES),
    groupIds: z.array(z.string()),
    zoneId: z.string().transform((zoneId) => zoneId || null),
  });
}

export type InviteFormValues = z.input<ReturnType<typeof createInviteSchema>>;
