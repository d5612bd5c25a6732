import { assertServerPackagesInstalled, runCommand } from './start/prerequisites.ts';

await runCommand(async () => {
  assertServerPackagesInstalled();
  const { runAdminStatement } = await import('../server/test/databases.ts');
  await runAdminStatement('select 1');
});
