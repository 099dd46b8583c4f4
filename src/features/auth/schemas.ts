import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseInviteCode } from '@/features/invitations/invite-code';
import { createOptionalNameSchema } from '@/features/sites/name-schema';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// Only the outline is checked, so that every address the server accepts passes.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function createNewPasswordSchema(t: TFunction) {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('auth.validation.tooShort', { count: MIN_PASSWORD_LENGTH }))
    .max(MAX_PASSWORD_LENGTH, t('auth.validation.tooLong', { count: MAX_PASSWORD_LENGTH }));
}

export function createSignInSchema(t: TFunction) {
  return z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .min(1, t('auth.validation.emailRequired'))
      .regex(EMAIL_PATTERN, t('auth.validation.emailInvalid')),
    password: z.string().min(1, t('auth.validation.passwordRequired')),
  });
}

export function createSignUpSchema(t: TFunction) {
  return createSignInSchema(t).extend({
    displayName: createOptionalNameSchema(t),
    password: createNewPasswordSchema(t),
  });
}

export function createResetSchema(t: TFunction) {
  return z.object({
    // Reset codes and invite codes share one format.
    code: z
      .string()
      .transform(parseInviteCode)
      .pipe(z.string(t('auth.validation.resetCodeInvalid'))),
    password: createNewPasswordSchema(t),
  });
}

export function createPasswordChangeSchema(t: TFunction) {
  return z.object({
    currentPassword: createSignInSchema(t).shape.password,
    newPassword: createNewPasswordSchema(t),
  });
}
