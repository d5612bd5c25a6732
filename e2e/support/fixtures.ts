import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Account, Member } from '../../dev/api/accounts.ts';
import type { ApiClient } from '../../dev/api/apiClient.ts';
import { getStorageKey } from '../../dev/standIns/deviceState.ts';
import { createOwner } from './accounts.ts';
import { routePreviewFiles, startApiProxy } from './previewServer.ts';
import { startTestBackend, type TestBackend } from './testBackend.ts';

export { expect };

export interface AppFixtures {
  /** The real server. Tests in one worker share it, each with its own shop. */
  backend: TestBackend;
  /** The owner of a new, empty shop. */
  owner: Member;
  /** The owner's API client. */
  api: ApiClient;
  /**
   * Opens the app in a new browser context, which is one more phone: signed in as `account`, or
   * signed out. For a member it waits for the tab bar.
   */
  openApp: (account?: Account | Member) => Promise<Page>;
}

const appStartTimeoutMs = 30_000;

/** The previous test may have killed the server or made the inbox refuse email. */
export async function resetBackend(backend: TestBackend): Promise<void> {
  await backend.start();
  backend.inbox.setRefusing(false);
}

export const test = baseTest.extend<AppFixtures, { workerBackend: TestBackend }>({
  workerBackend: [
    async ({}, provide) => {
      const backend = await startTestBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async backend({ workerBackend }, provide) {
    await resetBackend(workerBackend);
    await provide(workerBackend);
  },

  owner: async ({ backend }, provide) => provide(await createOwner(backend)),

  api: ({ owner }, provide) => provide(owner.api),

  async openApp({ browser, backend }, provide) {
    const proxy = await startApiProxy(backend.url);
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (account) => {
      const localStorage = account
        ? [{ name: getStorageKey('token'), value: JSON.stringify(account.token) }]
        : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: proxy.url, localStorage }] },
      });
      contexts.push(context);
      context.on('weberror', (webError) => {
        const { stack, message } = webError.error();
        pageErrors.push(stack || message);
      });
      await routePreviewFiles(context, proxy.url);
      const page = await context.newPage();
      await page.goto(proxy.url);
      if (account && 'shop' in account) {
        await page.getByRole('tab', { name: 'Home' }).waitFor({ timeout: appStartTimeoutMs });
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await proxy.close();
    expect(pageErrors, 'Uncaught errors in the page').toEqual([]);
  },
});
