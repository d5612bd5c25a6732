import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildProduct, buildService, buildShop } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { getActiveRecords } from '@/sync/replica';
import { ServiceEditScreen } from './ServiceEditScreen';

const product = buildProduct({ containerSize: '100', costPerContainer: '50' });
const service = buildService({
  price: '130',
  durationMin: 180,
  recipeLines: [{ id: 'line', productId: product.id, rtuAmount: '10', dilutionN: '0' }],
});

function renderEditor(params: object, laborRate: string | null = null) {
  const records = { shops: [buildShop({ laborRate })], products: [product], services: [service] };
  return renderScreen(ServiceEditScreen, { params, records });
}

async function saveAndWait({ isClosed }: { isClosed: () => boolean }) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(isClosed()).toBe(true));
}

describe('ServiceEditScreen', () => {
  it('sends only the field that changed', async () => {
    const editor = await renderEditor({ serviceId: service.id });

    fireEvent.changeText(screen.getByLabelText('Price'), '149.50');
    await saveAndWait(editor);

    expect(editor.getMutations().map(({ payload }) => payload)).toEqual([
      { id: service.id, changes: { price: '149.5' } },
    ]);
  });

  it('shows profit after labor and per hour when the shop has a labor rate', async () => {
    await renderEditor({ serviceId: service.id }, '25');

    expect(screen.getByText('$50.00')).toBeOnTheScreen();
    expect(screen.getByText('$16.67')).toBeOnTheScreen();
  });

  it('shows no profit section without a labor rate', async () => {
    await renderEditor({ serviceId: service.id });

    expect(screen.queryByText('Profit after labor')).toBeNull();
  });

  it("updates a size's margin from its price and usage factor", async () => {
    await renderEditor({ serviceId: service.id });
    fireEvent.press(screen.getByRole('switch', { name: /Vary by vehicle size/ }));
    const truck = within(screen.getByLabelText('Truck'));

    fireEvent.changeText(truck.getByLabelText('Price'), '200');
    fireEvent.changeText(truck.getByLabelText('Usage'), '2');

    expect(await truck.findByText('Margin 95.0%')).toBeOnTheScreen();
  });

  it('saves a service that was deleted meanwhile as a new one', async () => {
    const editor = await renderEditor({ serviceId: service.id });
    fireEvent.changeText(screen.getByLabelText('Price'), '140');
    await act(() => editor.runtime.sync.mutate('deleteService', { id: service.id }));

    await saveAndWait(editor);

    expect(getActiveRecords(editor.getReplica().services)).toMatchObject([{ price: '140' }]);
  });

  it('starts with the name that was typed in the picker', async () => {
    await renderEditor({ name: 'Hand Wax' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hand Wax');
  });

  it('saves a duplicate as a new service', async () => {
    const editor = await renderEditor({ copyOfId: service.id });

    await saveAndWait(editor);

    expect([...editor.getReplica().services.values()]).toMatchObject([
      { name: 'Full Detail' },
      { name: 'Full Detail (copy)', price: '130', recipeLines: [{ rtuAmount: '10' }] },
    ]);
  });
});
