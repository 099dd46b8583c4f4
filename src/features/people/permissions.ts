import type { AssignableRole, Membership, Role } from '@/api/generated';

export const ASSIGNABLE_ROLES = ['occupant', 'manager'] as const satisfies AssignableRole[];

export type PersonPermissions = {
  canChangeRole: boolean;
  canChangeZoneAndGroups: boolean;
  canRevoke: boolean;
  canTransferOwnership: boolean;
};

/** Returns the actions that `viewer`, an owner or a manager, is offered on `person`'s page. */
export function getPersonPermissions(
  person: Membership,
  viewer: { userId?: string; role?: Role },
): PersonPermissions {
  const isSelf = person.userId === viewer.userId;
  const isOwner = person.role === 'owner';

  return {
    canChangeRole: !isOwner && !isSelf,
    canChangeZoneAndGroups: !isOwner || isSelf,
    canRevoke: !isOwner && !isSelf,
    canTransferOwnership: viewer.role === 'owner' && !isOwner && person.status === 'active',
  };
}
