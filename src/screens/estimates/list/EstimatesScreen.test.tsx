import { screen, userEvent } from '@testing-library/react-native';
import { buildClient, buildEstimate, buildVehicle } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { EstimatesScreen } from './EstimatesScreen';

const clients = ['Ana Draft', 'Ben Expired', 'Cleo Replied', 'Dev Declined'].map((name) =>
  buildClient({ id: name, name }),
);
const vehicle = buildVehicle();
const clientReply = { decision: 'accepted', note: '', at: '2026-06-01T12:00:00.000Z' } as const;
const estimates = [
  buildEstimate({ clientId: 'Ana Draft', createdAt: '2026-06-05T12:00:00.000Z' }),
  buildEstimate({ clientId: 'Ben Expired', status: 'sent', validUntil: '2020-01-01' }),
  buildEstimate({ clientId: 'Cleo Replied', status: 'sent', clientReply }),
  buildEstimate({ clientId: 'Dev Declined', status: 'declined', number: 42 }),
  buildEstimate({ clientId: 'Dev Declined', status: 'declined', archivedAt: clientReply.at }),
].map((estimate) => ({ ...estimate, vehicleId: vehicle.id }));

async function renderList() {
  const records = { clients, vehicles: [vehicle], estimates };
  await renderScreen(EstimatesScreen, { params: {}, records });
  await screen.findByText('Dev Declined');
}

function getListedNames() {
  return screen.getAllByText(/^(Ana|Ben|Cleo|Dev) /).map((element) => element.props.children);
}

describe('EstimatesScreen', () => {
  it('lists replies first, then open estimates by age, then closed ones', async () => {
    await renderList();

    expect(getListedNames()).toEqual(['Cleo Replied', 'Ana Draft', 'Ben Expired', 'Dev Declined']);
  });

  it('filters by the derived expired status', async () => {
    await renderList();

    await userEvent.press(screen.getByRole('radio', { name: 'Expired, 1' }));

    expect(getListedNames()).toEqual(['Ben Expired']);
  });

  it('finds a closed estimate by its number', async () => {
    await renderList();

    await userEvent.type(screen.getByRole('searchbox'), '#42');

    expect(getListedNames()).toEqual(['Dev Declined']);
  });

  it('offers to create the first estimate', async () => {
    const { navigations } = await renderScreen(EstimatesScreen, { params: {} });

    await screen.findByText('No estimates yet');
    await userEvent.press(screen.getByRole('button', { name: 'New estimate' }));

    expect(navigations).toMatchObject([{ name: 'EstimateEdit' }]);
  });
});
