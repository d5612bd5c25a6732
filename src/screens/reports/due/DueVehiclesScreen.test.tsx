import { buildCompletedJob } from '@test/billingRecords';
import { press } from '@test/press';
import { buildClient, buildJob, buildService, buildVehicle } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { DueVehiclesScreen } from './DueVehiclesScreen';

const DAY_MS = 86_400_000;

const client = buildClient({ phone: '555 010 0199' });
const vehicle = buildVehicle({ clientId: client.id });
const service = buildService({ name: 'Wash', repeatIntervalDays: 30 });
const job = buildCompletedJob({
  vehicleId: vehicle.id,
  completedAt: new Date(Date.now() - 40 * DAY_MS).toISOString(),
  lines: buildJob().lines.map((line) => ({ ...line, serviceItemId: service.id })),
});
const records = { clients: [client], vehicles: [vehicle], services: [service], jobs: [job] };

it('books the due service in one tap', async () => {
  const { navigations } = await renderScreen(DueVehiclesScreen, { records });

  await press(/^Book 2021 Toyota Tacoma/);

  expect(navigations).toMatchObject([
    {
      name: 'JobCreate',
      params: { clientId: client.id, vehicleId: vehicle.id, serviceItemIds: [service.id] },
    },
  ]);
});

it('opens a text message to the client in one tap', async () => {
  const { runtime } = await renderScreen(DueVehiclesScreen, { records });
  const composeTextMessage = jest.spyOn(runtime.device.links, 'composeTextMessage');

  await press('Text Test Client');

  expect(composeTextMessage).toHaveBeenCalledWith(
    '555 010 0199',
    expect.stringContaining(
      'Hi Test Client, it’s Shine Works. Your 2021 Toyota Tacoma had its last Wash',
    ),
  );
});
