import { screen } from '@testing-library/react-native';
import type { Estimate } from '@/backend/types';
import { buildProblemReply, buildSyncPage, type FakeApi } from '@test/createTestRuntime';
import {
  buildClient,
  buildEstimate,
  buildProduct,
  buildService,
  buildVehicle,
} from '@test/records';
import { press } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { EstimateDetailScreen } from './EstimateDetailScreen';

const client = buildClient();
const vehicle = buildVehicle({ clientId: client.id });
const product = buildProduct();
const service = buildService({
  recipeLines: [{ id: 'recipe', productId: product.id, rtuAmount: '22', dilutionN: '10' }],
});

function renderDetail(fields: Partial<Estimate>, fakeApi?: FakeApi) {
  const estimate = buildEstimate({
    clientId: client.id,
    vehicleId: vehicle.id,
    lines: [{ id: 'line', serviceItemId: service.id, description: 'Wash', qty: 1, unitPrice: '9' }],
    ...fields,
  });
  return renderScreen(EstimateDetailScreen, {
    params: { estimateId: estimate.id },
    records: {
      clients: [client],
      vehicles: [vehicle],
      products: [product],
      services: [service],
      estimates: [estimate],
    },
    fakeApi,
  });
}

describe('EstimateDetailScreen', () => {
  it('creates the job and reserves its stock before the server answers', async () => {
    const { getReplica } = await renderDetail({ status: 'sent' });

    await press('Mark accepted');
    await press('Accept and schedule');

    await screen.findByRole('button', { name: 'Open job' });
    expect([...getReplica().jobs.values()]).toMatchObject([{ status: 'scheduled' }]);
    expect(getReplica().products.get(product.id)?.qtyReserved).toBe('2');
  });

  describe('when the email fails', () => {
    const failureTitle = 'Not sent. This is still a draft';

    async function sendAndFail() {
      await renderDetail({ status: 'draft' }, ({ url }) =>
        url === '/sync' ? { data: buildSyncPage() } : buildProblemReply(502, 'email_failed'),
      );
      await press('Send by email');
      await press('Send');
    }

    it('says that the estimate is still a draft', async () => {
      await sendAndFail();

      expect(await screen.findByText(failureTitle)).toBeOnTheScreen();
    });

    it('clears the error once the estimate is given in person', async () => {
      await sendAndFail();
      await screen.findByText(failureTitle);

      await press('Given in person');

      await screen.findByRole('button', { name: 'Mark accepted' });
      expect(screen.queryByText(/could not be sent/)).toBeNull();
    });
  });

  it('makes a draft acceptable once it is given in person', async () => {
    await renderDetail({ status: 'draft' });

    await press('Given in person');

    expect(await screen.findByRole('button', { name: 'Mark accepted' })).toBeOnTheScreen();
  });

  it('returns an expired estimate to draft when it is renewed', async () => {
    await renderDetail({ status: 'sent', validUntil: '2020-01-01' });

    await press('Renew');

    expect(await screen.findByRole('button', { name: 'Send by email' })).toBeOnTheScreen();
  });

  it('closes an estimate that the client declined without a confirmation', async () => {
    const clientReply = { decision: 'declined', note: '', at: '2026-06-01T12:00:00.000Z' } as const;
    const { getMutations } = await renderDetail({ status: 'sent', clientReply });

    await press('Mark declined');

    await screen.findByText('Declined');
    expect(getMutations()).toMatchObject([{ type: 'declineEstimate' }]);
  });

  it('deletes the estimate after a confirmation', async () => {
    const { getMutations } = await renderDetail({ status: 'draft' });

    await press('Delete estimate');
    await press('Delete');

    expect(getMutations()).toMatchObject([{ type: 'deleteEstimate' }]);
  });
});
