import { describe, expect, it, vi } from 'vitest';
import { createEmailedEstimate } from '../../../test/estimateEmails.ts';
import { createDraftEstimate, createSentEstimate, get, post } from '../../../test/factories.ts';
import { readPdfText } from '../../../test/readPdf.ts';
import { clock, createApi, dependencies, inbox } from '../../../test/testServer.ts';

/** Runs `action` after the next email is rendered and before the SMTP server receives it. */
function runDuringNextSend(action: () => Promise<unknown>) {
  const { sendEmail } = dependencies.mailer;
  const spy = vi.spyOn(dependencies.mailer, 'sendEmail').mockImplementation(async (email) => {
    spy.mockRestore();
    await action();
    await sendEmail(email);
  });
}

describe('sending an estimate', () => {
  it('marks it as sent', async () => {
    const { api, estimate } = await createDraftEstimate();

    const sentEstimate = await post(api, `/estimates/${estimate.id}/send`);

    expect(sentEstimate).toMatchObject({ status: 'sent', sentAt: '2030-06-03T15:00:00.000Z' });
  });

  it('names the estimate and the shop in the subject', async () => {
    const { email } = await createEmailedEstimate();

    expect(email.subject).toBe('Estimate #1 from Shine Works');
  });

  it('attaches the PDF', async () => {
    const { email } = await createEmailedEstimate();

    expect(email.attachments[0].filename).toBe('Estimate-1.pdf');
    expect(await readPdfText(email.attachments[0].content)).toContain('Total $150.00');
  });

  it('shows no amount but the price in the email, the PDF or the page', async () => {
    const { email, pagePath } = await createEmailedEstimate();

    const pdfText = await readPdfText(email.attachments[0].content);
    const page = await createApi().get(pagePath);
    const text = [email.text, email.html, pdfText, page.text].join('\n');

    expect([...new Set(text.match(/\$[\d,]+\.\d\d|\d\.\d%/g))]).toEqual(['$150.00']);
  });

  it('leaves a draft when the SMTP server refuses the email', async () => {
    const { api, estimate } = await createDraftEstimate();
    inbox.setRefusing(true);

    const response = await api.post(`/estimates/${estimate.id}/send`);

    expect(response.body).toMatchObject({ status: 502, code: 'email_failed' });
    expect((await get(api, `/estimates/${estimate.id}`)).status).toBe('draft');
  });

  it('leaves a draft when it is edited while the email is in transit', async () => {
    const { api, estimate } = await createDraftEstimate();
    runDuringNextSend(() => api.patch(`/estimates/${estimate.id}`).send({ discount: '10' }));

    const response = await api.post(`/estimates/${estimate.id}/send`);

    expect(response.body).toMatchObject({ status: 409, code: 'estimate_edited_while_sending' });
    expect((await get(api, `/estimates/${estimate.id}`)).status).toBe('draft');
  });

  it('keeps an acceptance made while the email is in transit', async () => {
    const { api, estimate } = await createSentEstimate();
    const acceptance = { scheduledAt: '2030-06-04T14:00:00Z' };
    runDuringNextSend(() => post(api, `/estimates/${estimate.id}/accept`, acceptance));

    const response = await api.post(`/estimates/${estimate.id}/send`);

    expect(response.body.status).toBe('accepted');
  });

  it('refuses a draft past its validity', async () => {
    const { api, estimate } = await createDraftEstimate();
    clock.set('2030-07-05T15:00:00Z');

    const response = await api.post(`/estimates/${estimate.id}/send`);

    expect(response.body).toMatchObject({ status: 409, code: 'estimate_expired' });
  });
});

describe('downloading the PDF', () => {
  it('gives a draft as a file', async () => {
    const { api, estimate } = await createDraftEstimate();

    const response = await api.get(`/estimates/${estimate.id}/pdf`);

    expect(response.headers['content-disposition']).toBe('attachment; filename=Estimate-1.pdf');
    expect(await readPdfText(response.body)).toContain('Full Detail 1 $150.00 $150.00');
  });

  it('does not change the status of a draft', async () => {
    const { api, estimate } = await createDraftEstimate();

    await api.get(`/estimates/${estimate.id}/pdf`).expect(200);

    expect((await get(api, `/estimates/${estimate.id}`)).status).toBe('draft');
  });
});
