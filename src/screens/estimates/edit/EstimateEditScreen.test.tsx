import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Estimate } from '@/backend/types';
import {
  buildClient,
  buildEstimate,
  buildProduct,
  buildService,
  buildVehicle,
} from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { EstimateEditScreen } from './EstimateEditScreen';

const client = buildClient();
const car = buildVehicle({ clientId: client.id, make: 'Honda', model: 'Civic', sizeId: 'car' });
const truck = buildVehicle({ clientId: client.id, sizeId: 'truck' });
const product = buildProduct({ qtyOnHand: '2.5' });
const service = buildService({
  recipeLines: [{ id: 'recipe', productId: product.id, rtuAmount: '22', dilutionN: '10' }],
  sizeOverrides: [{ sizeId: 'truck', price: '200', durationMin: null, usageFactor: '1.5' }],
});
const line = { id: 'line', serviceItemId: service.id, description: service.name, qty: 1 };

function renderEditor(fields: Partial<Estimate> = {}) {
  const estimate = buildEstimate({
    clientId: client.id,
    vehicleId: car.id,
    lines: [{ ...line, unitPrice: '150' }],
    ...fields,
  });
  return renderScreen(EstimateEditScreen, {
    params: { estimateId: estimate.id },
    records: {
      clients: [client],
      vehicles: [car, truck],
      products: [product],
      services: [service],
      estimates: [estimate],
    },
  });
}

async function chooseTruck() {
  await userEvent.press(screen.getByRole('button', { name: 'Vehicle, 2021 Honda Civic' }));
  await userEvent.press(await screen.findByText('2021 Toyota Tacoma'));
}

function pressSave() {
  return userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('EstimateEditScreen', () => {
  it('reprices the lines when the vehicle changes size', async () => {
    await renderEditor();

    await chooseTruck();

    expect(screen.getByLabelText('Total, $200.00')).toBeOnTheScreen();
  });

  it('keeps an overridden price when the vehicle changes size', async () => {
    await renderEditor({ lines: [{ ...line, unitPrice: '120' }] });

    await chooseTruck();

    expect(screen.getByLabelText('Total, $120.00')).toBeOnTheScreen();
  });

  it('warns when the larger vehicle would run the stock short', async () => {
    await renderEditor();

    await chooseTruck();

    expect(screen.getByText('All Purpose Cleaner: 0.5 oz short')).toBeOnTheScreen();
  });

  it('saves a percentage discount as an amount, and no other field', async () => {
    const { getMutations, isClosed } = await renderEditor();

    await userEvent.press(screen.getByRole('radio', { name: 'Percent' }));
    await userEvent.type(screen.getByLabelText('Discount'), '10');
    await pressSave();

    await waitFor(() => expect(isClosed()).toBe(true));
    expect(getMutations()[0]?.payload).toEqual({
      id: expect.any(String),
      changes: { discount: '15' },
    });
  });

  it('refuses a discount over the subtotal', async () => {
    const { getMutations } = await renderEditor();

    await userEvent.type(screen.getByLabelText('Discount'), '151');
    await pressSave();

    expect(screen.getByText('Enter no more than the subtotal, $150.00.')).toBeOnTheScreen();
    expect(getMutations()).toEqual([]);
  });

  it('keeps a sent estimate sent when nothing was changed', async () => {
    const { getMutations, isClosed } = await renderEditor({ status: 'sent' });

    await pressSave();

    await waitFor(() => expect(isClosed()).toBe(true));
    expect(getMutations()).toEqual([]);
  });

  it('saves a new draft when another phone has closed the estimate', async () => {
    const { getMutations, runtime } = await renderEditor({ id: 'estimate', status: 'sent' });
    await userEvent.type(screen.getByLabelText('Discount'), '10');
    await act(() => runtime.sync.mutate('declineEstimate', { id: 'estimate' }));

    await pressSave();

    await waitFor(() =>
      expect(getMutations()[1]).toMatchObject({
        type: 'createEstimate',
        payload: { discount: '10' },
      }),
    );
  });

  it('names what a new estimate lacks', async () => {
    await renderScreen(EstimateEditScreen, { params: {} });

    await pressSave();

    expect(await screen.findByText('Choose a client.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one service or custom line.')).toBeOnTheScreen();
  });
});
