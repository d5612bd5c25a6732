import { defineScenario } from '../support/scenario.ts';

for (const role of ['owner', 'detailer'] as const) {
  defineScenario({ name: `more ${role}`, role, shop: 'demo' }, async ({ page, capture }) => {
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Settings', exact: true }).waitFor();
    await capture(`more-${role}`);
  });
}
