import { fireEvent, screen } from '@testing-library/react-native';
import { buildStartedJobRecords } from '@test/jobRecords';
import { press } from '@test/press';
import { buildProduct } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { JobUsageScreen } from './JobUsageScreen';

function buildCompletedJobRecords() {
  return buildStartedJobRecords({ status: 'completed', completedAt: '2026-06-02T16:00:00.000Z' });
}

function typeAmount(text: string, productName = 'All Purpose Cleaner') {
  fireEvent.changeText(screen.getByLabelText(productName), text);
}

describe("correcting a completed job's usage", () => {
  it('moves stock by the difference', async () => {
    const fixture = buildCompletedJobRecords();
    const { getReplica } = await renderScreen(JobUsageScreen, fixture);

    await press('Increase All Purpose Cleaner');
    await press('Save');

    expect(getReplica().products.get(fixture.product.id)?.qtyOnHand).toBe('255.5');
  });

  it('writes only the final amount', async () => {
    const { getMutations } = await renderScreen(JobUsageScreen, buildCompletedJobRecords());

    typeAmount('1');
    typeAmount('12');
    await press('Save');

    expect(getMutations()).toMatchObject([{ payload: { concentrateUsed: '12' } }]);
  });

  it('writes nothing for an untouched amount that is shown rounded', async () => {
    const fixture = buildCompletedJobRecords();
    fixture.job.usages = fixture.job.usages.map((usage) => ({
      ...usage,
      concentrateUsed: '2.909091',
    }));
    const { getMutations } = await renderScreen(JobUsageScreen, fixture);

    await press('Save');

    expect(getMutations()).toEqual([]);
  });

  it('saves nothing while an amount is invalid', async () => {
    const { getMutations } = await renderScreen(JobUsageScreen, buildCompletedJobRecords());

    typeAmount('-1');
    await press('Save');

    expect(getMutations()).toEqual([]);
  });

  it('deducts a product that was forgotten', async () => {
    const fixture = buildCompletedJobRecords();
    const tarRemover = buildProduct({ name: 'Tar Remover', qtyOnHand: '32' });
    fixture.records.products.push(tarRemover);
    const { getReplica } = await renderScreen(JobUsageScreen, fixture);

    await press('Add product');
    await press(/Tar Remover/);
    typeAmount('3', 'Tar Remover');
    await press('Save');

    expect(getReplica().products.get(tarRemover.id)?.qtyOnHand).toBe('29');
  });
});
