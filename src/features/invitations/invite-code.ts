import type { InvitationPreview } from '@/api/generated';
import { normalizeSerial } from '@/features/devices/serials';

const INVITE_CODE_PATTERN = /^([A-Z0-9]{4})([A-Z0-9]{4})([A-Z0-9]{4})$/;

export type Invitation = InvitationPreview & { inviteCode: string };

/** Returns the code in `text`, a code or an invite link, as XXXX-XXXX-XXXX, or null if invalid. */
export function parseInviteCode(text: string): string | null {
  const code = normalizeSerial(text.replace(/^.*\bjoin[#/]/is, ''));
  return INVITE_CODE_PATTERN.exec(code)?.slice(1).join('-') ?? null;
}
