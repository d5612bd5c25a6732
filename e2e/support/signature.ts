import type { Page } from '@playwright/test';

/** Draws a looping line across the signature pad. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 50, y: 120 } });
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad is not visible.');
  await page.mouse.down();
  for (let index = 1; index <= 36; index += 1) {
    const x = 50 + index * 6 + 14 * Math.sin(index * 0.8);
    await page.mouse.move(box.x + x, box.y + 90 + 30 * Math.cos(index * 0.8));
  }
  await page.mouse.up();
}
