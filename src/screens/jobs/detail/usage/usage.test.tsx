import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '@test/createFakeDevice';
import { buildStartedJobRecords } from '@test/jobRecords';
import { press } from '@test/press';
import { buildProduct } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { JobDetailScreen } from '../JobDetailScreen';

const COMPLETION = { status: 'completed', completedAt: '2026-06-02T16:00:00.000Z' } as const;

function pressIncrease(tapCount: number) {
  const button = screen.getByRole('button', { name: 'Increase All Purpose Cleaner' });
  for (let tap = 0; tap < tapCount; tap += 1) fireEvent.press(button);
}

function getAmountInput() {
  return screen.getByLabelText('All Purpose Cleaner');
}

describe('usage', () => {
  it('is prefilled from the plan', async () => {
    await renderScreen(JobDetailScreen, buildStartedJobRecords());

    expect(getAmountInput()).toHaveDisplayValue('2');
  });

  it('queues five taps as one mutation when the user leaves at once', async () => {
    const { getMutations } = await renderScreen(JobDetailScreen, buildStartedJobRecords());

    pressIncrease(5);
    await press('Back');

    expect(getMutations()).toMatchObject([{ payload: { concentrateUsed: '4.5' } }]);
  });

  it('saves the last tap when the app goes to the background', async () => {
    const device = createFakeDevice();
    const options = { ...buildStartedJobRecords(), device };
    const { getMutations } = await renderScreen(JobDetailScreen, options);

    pressIncrease(1);
    await act(async () => device.setForeground(false));

    expect(getMutations()).toMatchObject([{ payload: { concentrateUsed: '2.5' } }]);
  });

  it('deducts the last tap when the user completes at once', async () => {
    const fixture = buildStartedJobRecords({ sops: [] });
    const { getReplica } = await renderScreen(JobDetailScreen, fixture);

    pressIncrease(2);
    await press('Complete job');
    await press('Complete');

    expect(getReplica().products.get(fixture.product.id)?.qtyOnHand).toBe('253');
  });

  it('stores a mixed amount as concentrate', async () => {
    const { getMutations } = await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await press('Mixed', 'radio');
    fireEvent.changeText(getAmountInput(), '33');
    await press('Back');

    expect(getMutations()).toMatchObject([{ payload: { concentrateUsed: '3' } }]);
  });

  it('keeps a half-typed decimal as typed', async () => {
    await renderScreen(JobDetailScreen, buildStartedJobRecords());

    fireEvent.changeText(getAmountInput(), '3,');
    await act(async () => fireEvent(getAmountInput(), 'blur', { nativeEvent: {} }));

    expect(getAmountInput()).toHaveDisplayValue('3,');
  });

  it('shows an error beside a negative amount', async () => {
    await renderScreen(JobDetailScreen, buildStartedJobRecords());

    fireEvent.changeText(getAmountInput(), '-1');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 or more.');
  });

  it('adds a product that was not planned', async () => {
    const fixture = buildStartedJobRecords();
    fixture.records.products.push(buildProduct({ name: 'Tar Remover' }));
    await renderScreen(JobDetailScreen, fixture);

    await press('Add product');
    await press(/Tar Remover/);

    expect(screen.getByLabelText('Tar Remover')).toHaveDisplayValue('0');
  });

  it("moves stock by the difference of a manager's correction", async () => {
    const fixture = buildStartedJobRecords(COMPLETION);
    const { getReplica } = await renderScreen(JobDetailScreen, { ...fixture, role: 'manager' });

    await press('Correct');
    pressIncrease(1);
    await press('Done');

    expect(getReplica().products.get(fixture.product.id)?.qtyOnHand).toBe('255.5');
  });

  it('offers a detailer no correction', async () => {
    await renderScreen(JobDetailScreen, {
      ...buildStartedJobRecords(COMPLETION),
      role: 'detailer',
    });

    expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
  });
});
