import sharp from 'sharp';
import type { Schemas } from '../dev/api/apiClient.ts';
import { createMember } from './support/accounts.ts';
import { expect, test } from './support/fixtures.ts';
import { openJob } from './support/jobScreens.ts';
import { createScheduledJob } from './support/records.ts';
import { drawSignature } from './support/signature.ts';

test('emails an inspection that a detailer had signed offline', async ({
  backend,
  owner,
  api,
  openApp,
}) => {
  const detailer = await createMember(backend, owner, 'detailer');
  const { job, client } = await createScheduledJob(api, { assigneeId: detailer.userId });
  await api.patch(`/clients/${client.id}`, { name: '<b>Zoë & Łukasz</b>' });
  const image = sharp({ create: { width: 80, height: 60, channels: 3, background: 'red' } });
  const photo = { name: 'door.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
  const page = await openApp(detailer);
  page.on('filechooser', (chooser) => chooser.setFiles(photo));
  await openJob(page);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Start inspection' }).click();
  await page.getByRole('img', { name: /^Vehicle diagram/ }).click({ position: { x: 40, y: 150 } });
  await page.getByRole('radio', { name: 'Dent' }).click();
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Get the signature' }).click();
  await drawSignature(page);
  await page.getByRole('button', { name: 'Sign inspection' }).click();
  await expect(page.getByRole('button', { name: 'Email a copy' })).toBeDisabled();

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Email a copy' }).click();
  await page.getByRole('button', { name: 'Email another copy' }).waitFor();

  const [email] = backend.inbox.getEmails(client.email ?? '');
  expect(email?.text).toContain('1. Left front door: Dent');
  expect(email?.text).toContain('Signed by <b>Zoë & Łukasz</b>');
  expect(email?.attachments[0]?.content.toString('latin1')).toContain('/Subtype /Image');
  const { photos } = await api.get<Schemas['Job']>(`/jobs/${job.id}`);
  expect(photos).toMatchObject([{ kind: 'damage' }]);
});
