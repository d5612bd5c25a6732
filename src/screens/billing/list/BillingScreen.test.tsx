import { screen } from '@testing-library/react-native';
import { buildCompletedJob } from '@test/billingRecords';
import { press } from '@test/press';
import { buildClient, buildVehicle } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { BillingScreen } from './BillingScreen';

const client = buildClient({ name: 'Dana Reyes' });
const vehicle = buildVehicle({ clientId: client.id });
const job = buildCompletedJob({ vehicleId: vehicle.id, discount: '50' });
const records = { clients: [client], vehicles: [vehicle], jobs: [job, buildCompletedJob()] };

it("opens a job's payment form in one tap", async () => {
  const { navigations } = await renderScreen(BillingScreen, { records });

  await press('Record payment, $100.00 owed');

  expect(navigations).toMatchObject([{ name: 'PaymentCreate', params: { jobId: job.id } }]);
});

it('lists only the jobs of the client that it was opened for', async () => {
  await renderScreen(BillingScreen, { records, params: { query: 'Dana Reyes' } });

  await screen.findByText('$100.00');

  expect(screen.queryByText('$150.00')).toBeNull();
});
