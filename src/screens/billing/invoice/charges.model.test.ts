import { buildCompletedJob } from '@test/billingRecords';
import { createChargesSchema, toChargesForm } from './charges.model';

const job = buildCompletedJob();
const schema = createChargesSchema(job, 'USD');
const formValues = toChargesForm(job, 'USD');

it('reads a blank discount and tax rate as 0', () => {
  expect(schema.parse({ ...formValues, discount: '', taxRate: '' })).toMatchObject({
    discount: '0',
    taxRate: '0',
  });
});

it('refuses a discount above the subtotal', () => {
  expect(schema.safeParse({ ...formValues, discount: '150.01' }).error?.issues).toMatchObject([
    { path: ['discount'] },
  ]);
});
