import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildClient, buildVehicle } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { ClientEditScreen } from './ClientEditScreen';
import { VehicleEditScreen } from './VehicleEditScreen';

const client = buildClient();
const vehicle = buildVehicle({ clientId: client.id });
const records = { clients: [client], vehicles: [vehicle] };

describe('the client editor', () => {
  it('queues only the changed field', async () => {
    const app = await renderScreen(ClientEditScreen, { records, params: { clientId: client.id } });

    fireEvent.changeText(screen.getByLabelText('Preferences'), 'No fragrance');
    await press('Save');

    await waitFor(() => expect(app.isClosed()).toBe(true));
    expect(app.getMutations()[0]?.payload).toEqual({
      id: client.id,
      changes: { preferences: 'No fragrance' },
    });
  });

  it('shows an error beside a malformed email address', async () => {
    await renderScreen(ClientEditScreen, { records, params: { clientId: client.id } });

    fireEvent.changeText(screen.getByLabelText('Email'), 'dana@');
    await press('Save');

    expect(
      await screen.findByText('Enter an email address like name@example.com.'),
    ).toBeOnTheScreen();
  });
});

describe('the vehicle editor', () => {
  it("saves one of the shop's sizes", async () => {
    const params = { clientId: client.id, vehicleId: vehicle.id };
    const app = await renderScreen(VehicleEditScreen, { records, params });

    await press('Size');
    fireEvent.press(screen.getByText('Truck'));
    await press('Save');

    await waitFor(() => expect(app.isClosed()).toBe(true));
    expect(app.getReplica().vehicles.get(vehicle.id)?.sizeId).toBe('truck');
  });
});
