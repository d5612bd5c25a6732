import type { Estimate } from '@/backend/types';
import { buildEstimate } from '@test/records';
import { getEstimateActions } from './estimateDetail.view';

const today = '2030-06-03';
const reply = { note: '', at: '2030-06-01T12:00:00.000Z' };
const acceptedReply = { ...reply, decision: 'accepted' } as const;
const declinedReply = { ...reply, decision: 'declined' } as const;

describe('getEstimateActions', () => {
  it.each<[string, string, Partial<Estimate>]>([
    ['send', 'a draft', { status: 'draft' }],
    ['renew', 'a draft past its validity', { status: 'draft', validUntil: '2030-06-02' }],
    ['accept', 'a sent estimate on its last day', { status: 'sent', validUntil: today }],
    ['renew', 'an expired estimate', { status: 'sent', validUntil: '2030-06-02' }],
    [
      'schedule',
      'an estimate that the client accepted before it expired',
      { status: 'sent', validUntil: '2030-06-02', clientReply: acceptedReply },
    ],
    ['decline', 'one that the client declined', { status: 'sent', clientReply: declinedReply }],
    ['openJob', 'an accepted estimate', { status: 'accepted', jobId: 'job' }],
    ['duplicate', 'a declined estimate', { status: 'declined' }],
  ])('leads with %s for %s', (expectedAction, _name, fields) => {
    const actions = getEstimateActions(buildEstimate(fields), { today, hasClientEmail: true });

    expect(actions.primary).toBe(expectedAction);
  });

  it('offers only the handover of a draft to a client without an email address', () => {
    const actions = getEstimateActions(buildEstimate(), { today, hasClientEmail: false });

    expect([actions.primary, actions.secondary]).toEqual(['markGiven', undefined]);
  });
});
