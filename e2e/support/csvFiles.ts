import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export const inventoryHeader =
  'sku,name,category,brand,container_size,unit,cost_per_container,qty_on_hand,reorder_level,default_dilution_n';

const menusByKind = {
  inventory: { tab: 'Inventory', button: 'More actions' },
  clients: { tab: 'Clients', button: 'Import and export' },
};

export async function pressCsvAction(
  page: Page,
  kind: keyof typeof menusByKind,
  action: 'Import CSV' | 'Export CSV' | 'Download template',
): Promise<void> {
  await page.getByRole('tab', { name: menusByKind[kind].tab }).click();
  await page.getByRole('button', { name: menusByKind[kind].button }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

/** Presses "Choose file" on the import screen and picks a file with `content`. */
export async function chooseCsvFile(
  page: Page,
  content: string | Buffer,
  name = 'stock.csv',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose file' }).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Returns the bytes of the file that `action` shares. */
export async function readSharedFile(page: Page, action: () => Promise<void>): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return readFile(await download.path());
}
