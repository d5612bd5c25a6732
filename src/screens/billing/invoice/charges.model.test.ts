import { buildCompletedJob } from '@test/billingRecords';
import { createTestFormatter } from '@test/createTestFormatter';
import { createChargesSchema, toChargesForm } from './charges.model';

const job = buildCompletedJob();
const schema = createChargesSchema(job, createTestFormatter());
const formValues = toChargesForm(job, 'USD');

it('reads a blank discount and tax rate as 0', () => {
  expect(
    schema.parse({ ...formValues, discount: { mode: 'amount', text: '' }, taxRate: '' }),
  ).toMatchObject({
    discount: '0',
    taxRate: '0',
  });
});

it('refuses a discount above the subtotal', () => {
  const discount = { mode: 'amount', text: '150.01' };

  expect(schema.safeParse({ ...formValues, discount }).error?.issues).toMatchObject([
    { path: ['discount'] },
  ]);
});

it('takes a percentage off the corrected prices', () => {
  const linePrices = [{ lineId: job.lines[0].id, unitPrice: '200' }];
  const discount = { mode: 'percent', text: '10' };

  expect(schema.parse({ ...formValues, linePrices, discount }).discount).toBe('20');
});
