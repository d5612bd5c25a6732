import { defineScenario } from '../support/scenario.ts';

for (const role of ['owner', 'detailer'] as const) {
  for (const shop of ['demo', 'empty'] as const) {
    defineScenario({ name: `${role} ${shop}`, role, shop }, async ({ page, capture }) => {
      await page.getByRole('heading', { name: 'Upcoming' }).waitFor();
      await capture(`${role}-${shop}`);
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, 680);
      await capture(`${role}-${shop}-scrolled`);
    });
  }
}
