import { screen } from '@testing-library/react-native';
import { buildCompletedJob, buildInvoice, buildPayment } from '@test/billingRecords';
import { press } from '@test/press';
import { buildProduct } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import type { Role } from '@domain/permissions';
import type { Job } from '@/backend/types';
import { JobBillingSection } from './JobBillingSection';
import { JobRoute } from './JobRoute';

const product = buildProduct();

function JobScreen() {
  return <JobRoute content={JobBillingSection} />;
}

function renderJob(fields: Partial<Job>, role: Role = 'owner') {
  const job = buildCompletedJob(fields);
  const records = { jobs: [job], products: [product] };
  return renderScreen(JobScreen, { role, records, params: { jobId: job.id } });
}

const usages = [
  {
    productId: product.id,
    concentratePlanned: '2',
    concentrateUsed: '6',
    isEdited: true,
    unitCost: '0.5',
  },
];

it.each([
  ['the margin', '98.0%'],
  ['the profit after labor', '$97.00'],
  ['the profit per hour', '$48.50'],
  ['the use beyond the plan', '4 oz over'],
])('shows %s of a completed job', async (_figure, expectedText) => {
  await renderJob({ usages, laborRate: '25' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows a detailer no amount', async () => {
  await renderJob({ usages }, 'detailer');

  expect(screen.queryByText(/\$/)).toBeNull();
});

it('marks an unpaid invoice past its due date as overdue', async () => {
  await renderJob({ invoices: [buildInvoice({ dueDate: '2020-01-01' })] });

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

it('restores the balance when a payment is voided', async () => {
  await renderJob({ payments: [buildPayment({ amount: '150' })] });

  await press(/Cash/);
  await press(/Void payment/);
  await screen.findByText('Void this $150.00 payment?');
  await press('Void payment');

  expect(await screen.findByRole('button', { name: 'Record payment' })).toBeOnTheScreen();
});
