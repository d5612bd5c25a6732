import type { Page, TestInfo } from '@playwright/test';
import type { Account, Member } from '../../dev/api/accounts.ts';
import type { DemoShop } from '../../dev/demo/demoShop.ts';
import { loadDemoShop } from '../../dev/demo/loadDemoShop.ts';
import { createMember, createOwner, createUser } from './accounts.ts';
import { captureScreen } from './captureScreen.ts';
import { resetBackend, test as appTest, type AppFixtures } from './fixtures.ts';
import { startTestBackend, type TestBackend } from './testBackend.ts';
import { applyTextScale } from './textScale.ts';

interface Scenario {
  name: string;
  /** A `newUser` is signed in and has no shop. */
  role: 'owner' | 'manager' | 'detailer' | 'newUser' | 'signedOut';
  shop: 'demo' | 'empty';
}

interface ScenarioContext extends AppFixtures {
  page: Page;
  /** Saves screenshots/<width>/<file name>/<name>-dark.png and <name>-light.png. */
  capture: (name: string) => Promise<void>;
}

interface FileState {
  file: string;
  backend: TestBackend;
  demo?: DemoShop;
}

/** Returns a time zone where it is now 10 a.m., so that the demo's day looks the same at any hour. */
function findMorningTimeZone(): string {
  const now = new Date();
  const timeZone = Intl.supportedValuesOf('timeZone')
    .filter((candidate) => !candidate.startsWith('Antarctica/'))
    .find(
      (candidate) => now.toLocaleString('en-GB', { timeZone: candidate, hour: 'numeric' }) === '10',
    );
  return timeZone ?? 'UTC';
}

const timeZone = findMorningTimeZone();
const textScale = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

/** Each scenario file has its own backend, so one file's writes never reach another's pictures. */
let fileState: FileState | undefined;

async function getFileState({ titlePath }: TestInfo): Promise<FileState> {
  // `TestInfo.file` names this module, which declares the test. The title starts with the scenario's file.
  const [file = ''] = titlePath;
  if (fileState?.file !== file) {
    await fileState?.backend.stop();
    fileState = { file, backend: await startTestBackend() };
  }
  return fileState;
}

const test = appTest.extend<object, { backendCleanup: void }>({
  timezoneId: timeZone,
  async backend({}, provide, testInfo) {
    const { backend } = await getFileState(testInfo);
    await resetBackend(backend);
    await provide(backend);
  },
  backendCleanup: [
    async ({}, provide) => {
      await provide();
      await fileState?.backend.stop();
    },
    { scope: 'worker', auto: true },
  ],
});

async function getAccount(
  { role }: Scenario,
  backend: TestBackend,
  team: Partial<DemoShop> & { owner: Member },
): Promise<Account | undefined> {
  if (role === 'signedOut') return undefined;
  if (role === 'newUser') return createUser(backend);
  if (role === 'owner') return team.owner;
  return team[role] ?? createMember(backend, team.owner, role);
}

/** Declares a screenshot scenario. `run` starts with the app open as `scenario.role`. */
export function defineScenario(
  scenario: Scenario,
  run: (context: ScenarioContext) => Promise<void>,
): void {
  test(scenario.name, async ({ backend, openApp }, testInfo) => {
    const state = await getFileState(testInfo);
    const team =
      scenario.shop === 'demo'
        ? (state.demo ??= await loadDemoShop(backend, timeZone))
        : { owner: await createOwner(backend, { timeZone }) };
    const page = await openApp(await getAccount(scenario, backend, team));
    if (textScale !== 1) await applyTextScale(page, textScale);
    const capture = (name: string): Promise<void> => captureScreen(page, state.file, name);
    await run({ page, capture, backend, openApp, owner: team.owner, api: team.owner.api });
  });
}
