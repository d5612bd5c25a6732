import { screen } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildClient, buildJob, buildVehicle } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { VehicleDetailScreen } from '../history/VehicleDetailScreen';
import { ClientDetailScreen } from './ClientDetailScreen';

const client = buildClient();
const vehicle = buildVehicle({ clientId: client.id });
const params = { clientId: client.id };
const completed = {
  ...params,
  status: 'completed',
  completedAt: '2026-06-02T16:00:00.000Z',
} as const;

it('offers no call for a client without a phone number', async () => {
  await renderScreen(ClientDetailScreen, { params, records: { clients: [client] } });

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Email' })).toBeOnTheScreen();
});

it("starts an estimate for the client's only vehicle", async () => {
  const records = { clients: [client], vehicles: [vehicle] };
  const { navigations } = await renderScreen(ClientDetailScreen, { params, records });

  await press('New estimate');

  expect(navigations).toMatchObject([
    { name: 'EstimateEdit', params: { clientId: client.id, vehicleId: vehicle.id } },
  ]);
});

it('offers no new work for a deleted client', async () => {
  const records = { clients: [{ ...client, archivedAt: '2026-06-02T16:00:00.000Z' }] };

  await renderScreen(ClientDetailScreen, { params, records });

  expect(screen.queryByRole('button', { name: 'Book a job' })).toBeNull();
});

it("lists only a vehicle's own jobs in its history", async () => {
  const jobs = [buildJob({ ...completed, vehicleId: vehicle.id }), buildJob(completed)];
  const records = { clients: [client], vehicles: [vehicle], jobs };

  await renderScreen(VehicleDetailScreen, { params: { vehicleId: vehicle.id }, records });

  expect(await screen.findAllByText('Full Detail')).toHaveLength(1);
});
