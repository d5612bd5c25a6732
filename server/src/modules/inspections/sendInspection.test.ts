import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember, createScheduledJob, get, post } from '../../../test/factories.ts';
import { scratchMark, signedInspection } from '../../../test/inspections.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { readPdfText } from '../../../test/readPdf.ts';
import { inbox } from '../../../test/testServer.ts';

async function createSignedInspection(fields: object = {}) {
  const fixture = await createScheduledJob();
  const path = `/jobs/${fixture.job.id}/inspection`;
  await post(fixture.api, `${path}/sign`, { ...signedInspection, ...fields });

  async function sendCopy() {
    await post(fixture.api, `${path}/send`);
    const [email] = inbox.getEmails(fixture.client.email);
    const pdf = email?.attachments[0]?.content;
    if (!email || !pdf) throw new Error('The inbox has no email with an attachment.');
    return { email, pdf };
  }
  return { ...fixture, sendPath: `${path}/send`, sendCopy };
}

function countImages(pdf: Buffer) {
  return pdf.toString('latin1').split('/Subtype /Image').length - 1;
}

describe('POST /jobs/:id/inspection/send', () => {
  it('lists the marks in the email', async () => {
    const { sendCopy } = await createSignedInspection();

    expect((await sendCopy()).email.text).toContain('1. Left front door: Scratch');
  });

  it.each([
    'Scratch · Left front door',
    'Below the handle',
    'Half a tank',
    'Dana Reyes',
    'Page 1 of 1',
    'June 3, 2030 at 10:00',
  ])('prints "%s" in the attached copy', async (expectedText) => {
    const { sendCopy } = await createSignedInspection();

    expect(await readPdfText((await sendCopy()).pdf)).toContain(expectedText);
  });

  it('shows a name with markup as text', async () => {
    const { api, client, sendCopy } = await createSignedInspection();
    await api.patch(`/clients/${client.id}`).send({ name: '<b>Zoë & Łukasz</b>' });

    const { email, pdf } = await sendCopy();

    expect(email.html).toContain('Hello &lt;b&gt;Zoë &amp; Łukasz&lt;/b&gt;,');
    expect(await readPdfText(pdf)).toContain('<b>Zoë & Łukasz</b>');
  });

  it('includes a photo that was uploaded after signing, and skips one still pending', async () => {
    const photoKey = randomUUID();
    const marks = [{ ...scratchMark, photoKeys: [photoKey, randomUUID()] }];
    const { api, job, sendCopy } = await createSignedInspection({ marks });
    await uploadPhoto(api, { id: photoKey, jobId: job.id, kind: 'damage' }).expect(201);

    expect(countImages((await sendCopy()).pdf)).toBe(1);
  });

  it('says so in the copy when a photo is still pending', async () => {
    const marks = [{ ...scratchMark, photoKeys: [randomUUID()] }];
    const { sendCopy } = await createSignedInspection({ marks });

    expect(await readPdfText((await sendCopy()).pdf)).toContain('Not every photo was available');
  });

  it('leaves out a photo that is not a damage photo of the job', async () => {
    const photoKey = randomUUID();
    const marks = [{ ...scratchMark, photoKeys: [photoKey] }];
    const { api, job, sendCopy } = await createSignedInspection({ marks });
    await uploadPhoto(api, { id: photoKey, jobId: job.id, kind: 'before' }).expect(201);

    expect(countImages((await sendCopy()).pdf)).toBe(0);
  });

  it('records when the copy was sent', async () => {
    const { api, job, sendCopy } = await createSignedInspection();

    await sendCopy();

    const { inspection } = await get(api, `/jobs/${job.id}`);
    expect(inspection.emailedAt).toBe('2030-06-03T15:00:00.000Z');
  });

  it('records nothing when the SMTP server refuses the email', async () => {
    const { api, job, sendPath } = await createSignedInspection();
    inbox.setRefusing(true);

    await api.post(sendPath).expect(502);

    expect((await get(api, `/jobs/${job.id}`)).inspection.emailedAt).toBeNull();
  });

  it('refuses an unsigned inspection', async () => {
    const { api, job } = await createScheduledJob();
    await api.put(`/jobs/${job.id}/inspection`).send({ marks: [] });

    const response = await api.post(`/jobs/${job.id}/inspection/send`);

    expect([response.status, response.body.code]).toEqual([409, 'inspection_unsigned']);
  });

  it('refuses a detailer who is not assigned', async () => {
    const { shop, sendPath } = await createSignedInspection();
    const detailer = await createMember(shop.id, 'detailer');

    expect((await detailer.api.post(sendPath)).status).toBe(404);
  });
});
