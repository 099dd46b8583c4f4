import type { Membership } from '@/api/generated';

/** One request revokes a member or cancels an invitation. Returns the matching translation prefix. */
export function getRevocationKey(person: Membership) {
  return `people.revoke.${person.status === 'invited' ? 'invitation' : 'member'}` as const;
}
