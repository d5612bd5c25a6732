import { getDatabaseUrl } from '../../server/src/config.ts';
import { loadEnvFile } from '../../server/src/loadEnvFile.ts';
import { createApiClient } from '../api/apiClient.ts';
import { demoEmails } from '../demo/demoShop.ts';
import { importClubMember, waitUntilReady } from '../serverCommands.ts';
import { loadDemoShopOnce, prepareDatabase } from './database.ts';
import { startInbox } from './inbox.ts';
import { getLanAddress, getPorts, loopbackAddress, type Ports } from './network.ts';
import { startProcesses } from './processes.ts';
import { createServerSettings } from './serverSettings.ts';

const loginSummary = `
  Owner        ${demoEmails.owner}
  Manager      ${demoEmails.manager}
  Detailer     ${demoEmails.detailer}
  Club member  ${demoEmails.club}
  Any other address starts with no records.
`;

function formatUrlSummary(ports: Ports, publicHost: string): string {
  const phoneHint =
    publicHost === loopbackAddress ? ' (for a real phone: npm run dev -- --lan)' : '';
  return `
Glossbay is running. Ctrl-C stops it.

  Preview      http://${loopbackAddress}:${ports.preview}
  Inbox        http://${loopbackAddress}:${ports.inbox} (sign-in codes arrive here)
  API          http://${publicHost}:${ports.server}
  Bundler      http://${publicHost}:${ports.bundler}${phoneHint}
`;
}

/** Runs the server, the inbox and both bundlers until one exits or the user presses Ctrl-C. */
export async function runEnvironment(isLan: boolean): Promise<void> {
  loadEnvFile();
  const databaseUrl = getDatabaseUrl();
  const publicHost = isLan ? getLanAddress() : loopbackAddress;
  await prepareDatabase(databaseUrl);
  const ports = await getPorts();
  const settings = createServerSettings(ports, publicHost);
  const apiUrl = `http://${loopbackAddress}:${ports.server}`;

  const inbox = await startInbox(ports);
  const processes = startProcesses(ports, publicHost, settings);
  try {
    await waitUntilReady(`${apiUrl}/health`, processes.exitSignal);
    const hasDemoShop = await loadDemoShopOnce({
      databaseUrl,
      createApi: () => createApiClient(apiUrl),
      getLatestEmailText: inbox.getLatestEmailText,
      importClubMember: (email) => importClubMember(settings, email),
    });
    for (const port of [ports.preview, ports.bundler]) {
      await waitUntilReady(`http://${loopbackAddress}:${port}/status`, processes.exitSignal);
    }
    console.log(formatUrlSummary(ports, publicHost) + (hasDemoShop ? loginSummary : ''));
    if (!(await processes.result)) process.exitCode = 1;
  } finally {
    processes.kill();
    await processes.result;
    await inbox.stop();
  }
}
