export type BillingParams = {
  Unpaid: undefined;
  PaymentCreate: { jobId: string };
  ChargesEdit: { jobId: string };
  InvoiceCreate: { jobId: string };
  InvoiceDetail: { jobId: string; invoiceId: string };
};
