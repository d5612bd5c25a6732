import { buildMember } from '@test/records';
import { getMemberActions, groupMembers } from './team.view';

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

it('groups members by role and sorts each group by name', () => {
  const members = [
    buildMember({ role: 'detailer', displayName: 'Bea' }),
    buildMember({ role: 'detailer', displayName: 'Abe' }),
    buildMember({ role: 'owner', displayName: 'Zoe' }),
  ];

  expect(groupMembers(members)).toMatchObject([
    { key: 'owner', members: [{ displayName: 'Zoe' }] },
    { key: 'detailer', members: [{ displayName: 'Abe' }, { displayName: 'Bea' }] },
  ]);
});

it('groups an invited manager with the invitees', () => {
  const members = [buildMember({ role: 'manager', status: 'invited' })];

  expect(groupMembers(members)).toMatchObject([{ key: 'invited' }]);
});
