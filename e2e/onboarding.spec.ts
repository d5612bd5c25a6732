import type { Locator } from '@playwright/test';
import { createEmailAddress, createUser } from './support/accounts.ts';
import { expect, test } from './support/fixtures.ts';

test('a new shop sends its first estimate within 20 taps of Shop setup', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createUser(backend));
  const clientEmail = createEmailAddress('client.example');
  const sheet = page.getByRole('dialog').last();
  let tapCount = 0;
  async function tap(control: Locator) {
    tapCount += 1;
    await control.last().click();
  }
  const tapButton = (name: string | RegExp) => tap(page.getByRole('button', { name }));
  async function tapAndType(name: string, text: string) {
    const field = page.getByRole('textbox', { name, exact: true });
    await tap(field);
    await field.last().fill(text);
  }

  await tapAndType('Shop name', 'Shine Works');
  await tapButton('Create shop');
  await tapButton('Use the starter kit');
  await tapButton('Add starter kit');
  await tapButton(/^Send an estimate/);
  await tapButton(/^Client/);
  await tap(sheet.getByRole('button', { name: 'New client' }));
  await tapAndType('Name', 'Maya Ortiz');
  await tapAndType('Email', clientEmail);
  await tapButton('Add client');
  await tapAndType('Make', 'Mazda');
  await tapAndType('Model', 'CX-5');
  await tapButton('Add vehicle');
  await tapButton('Add service');
  await tap(sheet.getByText('Interior Detail'));
  await tapButton('Save');
  await tapButton('Send by email');
  await tapButton(/^Send$/);

  await expect.poll(() => backend.inbox.getEmails(clientEmail)[0]?.text).toContain('$180.00');
  expect(tapCount).toBeLessThanOrEqual(20);
});
