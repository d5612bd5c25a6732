export type BillingParams = {
  Unpaid: { query: string } | undefined;
  PaymentCreate: { jobId: string };
  ChargesEdit: { jobId: string };
  InvoiceCreate: { jobId: string };
  InvoiceDetail: { jobId: string; invoiceId: string };
};
