import { createEmailAddress, signIn } from '../support/accounts.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'checklist', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await page.getByText('0 of 4 done').waitFor();
  await capture('checklist');
  await page.getByRole('button', { name: 'Use the starter kit' }).click();
  await capture('starter-kit');
  await page.getByRole('button', { name: 'Add starter kit' }).click();
  await page.getByText('Count your stock').waitFor();
  await capture('kit-added');
});

defineScenario(
  { name: 'club member', role: 'signedOut', shop: 'empty' },
  async ({ backend, openApp }) => {
    const email = createEmailAddress('mirror-finish.example');
    await backend.importClubMember(email);
    const page = await openApp(await signIn(backend, { email }));
    await page.getByRole('button', { name: 'Check your shop’s name' }).click();
    await captureScreen(page, import.meta.filename, 'name-review');
  },
);

defineScenario({ name: 'kit offline', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await page.getByRole('button', { name: 'Use the starter kit' }).click();
  await page.context().setOffline(true);
  await capture('starter-kit-offline');
});

defineScenario({ name: 'kit failed', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await page.route('**/api/starter-kit', (route) => route.abort());
  await page.getByRole('button', { name: 'Use the starter kit' }).click();
  await page.getByRole('button', { name: 'Add starter kit' }).click();
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await capture('starter-kit-failed');
});
