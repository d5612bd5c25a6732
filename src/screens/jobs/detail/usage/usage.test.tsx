import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildStartedJobRecords } from '@test/jobRecords';
import { press } from '@test/press';
import { buildProduct } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { selectMutations } from '@/sync/mutationStorage';
import { JobDetailScreen } from '../JobDetailScreen';

const COMPLETION = { status: 'completed', completedAt: '2026-06-02T16:00:00.000Z' } as const;

/** Taps again as soon as the screen has rendered, before the previous tap is stored. */
async function pressIncrease(tapCount: number) {
  const button = screen.getByRole('button', { name: 'Increase All Purpose Cleaner' });
  for (let tap = 0; tap < tapCount; tap += 1) fireEvent.press(button);
  await act(async () => {});
}

async function typeAmount(text: string) {
  await act(async () => fireEvent.changeText(getAmountInput(), text));
}

function getAmountInput() {
  return screen.getByLabelText('All Purpose Cleaner');
}

describe('usage', () => {
  it('is prefilled from the plan', async () => {
    await renderScreen(JobDetailScreen, buildStartedJobRecords());

    expect(getAmountInput()).toHaveDisplayValue('2');
  });

  it('stores a tap at once', async () => {
    const { runtime } = await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await pressIncrease(1);

    expect(await selectMutations(runtime.storage)).toMatchObject([
      { payload: { concentrateUsed: '2.5' } },
    ]);
  });

  it('stores a typed amount while its field still has the focus', async () => {
    const { runtime } = await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await typeAmount('7');

    expect(await selectMutations(runtime.storage)).toMatchObject([
      { payload: { concentrateUsed: '7' } },
    ]);
  });

  it('counts each of five quick taps', async () => {
    await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await pressIncrease(5);

    expect(getAmountInput()).toHaveDisplayValue('4.5');
  });

  it('stores a cleared field as 0', async () => {
    const { getMutations } = await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await typeAmount('');

    expect(getMutations()).toMatchObject([{ payload: { concentrateUsed: '0' } }]);
  });

  it('deducts the last tap when the user completes at once', async () => {
    const fixture = buildStartedJobRecords({ sops: [] });
    const { getReplica } = await renderScreen(JobDetailScreen, fixture);

    await pressIncrease(2);
    await press('Complete job');
    await press('Complete');

    expect(getReplica().products.get(fixture.product.id)?.qtyOnHand).toBe('253');
  });

  it('stores a mixed amount as concentrate', async () => {
    const { getMutations } = await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await press('Mixed', 'radio');
    await typeAmount('33');

    expect(getMutations()).toMatchObject([{ payload: { concentrateUsed: '3' } }]);
  });

  it('keeps a half-typed decimal as typed', async () => {
    await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await typeAmount('3,');

    expect(getAmountInput()).toHaveDisplayValue('3,');
  });

  it('shows an error beside a negative amount', async () => {
    await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await typeAmount('-1');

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

  it("opens a manager's correction of a completed job", async () => {
    const fixture = buildStartedJobRecords(COMPLETION);
    const { navigations } = await renderScreen(JobDetailScreen, { ...fixture, role: 'manager' });

    await press('Correct the products used');

    expect(navigations).toMatchObject([{ name: 'JobUsage', params: { jobId: fixture.job.id } }]);
  });

  it('offers a detailer no correction', async () => {
    await renderScreen(JobDetailScreen, {
      ...buildStartedJobRecords(COMPLETION),
      role: 'detailer',
    });

    expect(screen.queryByRole('button', { name: 'Correct the products used' })).toBeNull();
  });
});
