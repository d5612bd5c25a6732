import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { press } from '@test/press';
import { buildClient, buildVehicle } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { ClientVehiclePicker, type ClientVehicleSelection } from './ClientVehiclePicker';

const dana = buildClient({ name: 'Dana Reyes' });
const marcus = buildClient({ name: 'Marcus Bell' });
const records = {
  clients: [dana, marcus],
  vehicles: [
    buildVehicle({ clientId: dana.id }),
    buildVehicle({ clientId: marcus.id, make: 'BMW', model: 'M340i' }),
    buildVehicle({ clientId: marcus.id, make: 'Jeep', model: 'Wrangler' }),
  ],
};

function PickerForm() {
  const [selection, setSelection] = useState<ClientVehicleSelection>({
    clientId: null,
    vehicleId: null,
  });
  return <ClientVehiclePicker {...selection} onChange={setSelection} />;
}

async function chooseClient(name: string) {
  await press(/^Client/);
  fireEvent.press(await screen.findByText(name));
}

it("selects a client's only vehicle with them", async () => {
  await renderScreen(PickerForm, { records });

  await chooseClient('Dana Reyes');

  expect(screen.getByRole('button', { name: 'Vehicle, 2021 Toyota Tacoma' })).toBeOnTheScreen();
});

it("replaces the previous client's vehicle with a choice of the new client's", async () => {
  await renderScreen(PickerForm, { records });
  await chooseClient('Dana Reyes');

  await chooseClient('Marcus Bell');

  expect(screen.queryByText('2021 Toyota Tacoma')).toBeNull();
  expect(screen.getByText('2021 Jeep Wrangler')).toBeOnTheScreen();
});

it('creates a client and their vehicle in place', async () => {
  await renderScreen(PickerForm, { records });
  await chooseClient('New client');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Omar Haddad');
  await press('Add client');
  fireEvent.changeText(await screen.findByLabelText('Make'), 'Audi');
  fireEvent.changeText(screen.getByLabelText('Model'), 'A6');
  await press('Add vehicle');

  expect(await screen.findByRole('button', { name: 'Vehicle, Audi A6' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Client, Omar Haddad' })).toBeOnTheScreen();
});
