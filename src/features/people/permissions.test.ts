import { getPersonPermissions } from '@/features/people/permissions';
import { buildInvitedMembership, buildMembership } from '@dev/fake-api';

const userId = 'viewer';
const EDIT_PERMISSIONS = ['canChangeRole', 'canChangeZoneAndGroups', 'canRevoke'];

it.each([
  ['owner', 'a member', buildMembership(), [...EDIT_PERMISSIONS, 'canTransferOwnership']],
  ['owner', 'an invitation', buildInvitedMembership(), EDIT_PERMISSIONS],
  ['owner', 'themselves', buildMembership({ role: 'owner', userId }), ['canChangeZoneAndGroups']],
  ['manager', 'another manager', buildMembership({ role: 'manager' }), EDIT_PERMISSIONS],
  [
    'manager',
    'themselves',
    buildMembership({ role: 'manager', userId }),
    ['canChangeZoneAndGroups'],
  ],
  ['manager', 'the owner', buildMembership({ role: 'owner' }), []],
] as const)('limits the actions of the %s on %s', (role, _description, person, expected) => {
  const permissions = Object.entries(getPersonPermissions(person, { userId, role }));

  expect(permissions.filter(([, isGranted]) => isGranted).map(([name]) => name)).toEqual(expected);
});
