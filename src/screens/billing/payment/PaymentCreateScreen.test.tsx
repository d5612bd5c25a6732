import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCompletedJob, buildPayment } from '@test/billingRecords';
import { press } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { PaymentCreateScreen } from './PaymentCreateScreen';

async function renderForm() {
  const job = buildCompletedJob({ payments: [buildPayment({ amount: '50' })] });
  const view = await renderScreen(PaymentCreateScreen, {
    records: { jobs: [job] },
    params: { jobId: job.id },
  });
  await screen.findByLabelText('Amount');
  return view;
}

async function submitAmount(amount: string) {
  fireEvent.changeText(screen.getByLabelText('Amount'), amount);
  await press('Record payment');
}

it('queues the open balance by default', async () => {
  const { getMutations, isClosed } = await renderForm();

  await press('Record payment');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(getMutations()).toMatchObject([
    { type: 'recordPayment', payload: { payment: { amount: '100', method: 'card' } } },
  ]);
});

it('asks before recording more than is owed', async () => {
  await renderForm();

  await submitAmount('1000');

  expect(await screen.findByText('Record $900.00 more than is owed?')).toBeOnTheScreen();
});

it('refuses a fraction of a cent', async () => {
  await renderForm();

  await submitAmount('10.0051');

  expect(await screen.findByText('Use at most 2 decimal places.')).toBeOnTheScreen();
});
