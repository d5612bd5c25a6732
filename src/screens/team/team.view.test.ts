import { buildMember } from '@test/records';
import { getMemberActions, sortMembers } from './team.view';

it.each([
  ['owner', 'owner', 'active', []],
  ['owner', 'manager', 'active', ['makeDetailer', 'handOver', 'remove']],
  ['owner', 'detailer', 'active', ['makeManager', 'handOver', 'remove']],
  ['owner', 'manager', 'invited', ['resend', 'revoke']],
  ['manager', 'manager', 'active', []],
  ['manager', 'detailer', 'active', ['remove']],
  ['detailer', 'detailer', 'invited', []],
] as const)('offers the %s, for a %s who is %s, %j', (actorRole, role, status, expectedActions) => {
  expect(getMemberActions(actorRole, buildMember({ role, status }))).toEqual(expectedActions);
});

it('sorts members by role and then by name', () => {
  const members = [
    buildMember({ role: 'detailer', displayName: 'Bea' }),
    buildMember({ role: 'detailer', displayName: 'Abe' }),
    buildMember({ role: 'owner', displayName: 'Zoe' }),
  ];

  expect(sortMembers(members).map(({ displayName }) => displayName)).toEqual(['Zoe', 'Abe', 'Bea']);
});
