import { parseArgs } from 'node:util';
import { assertServerPackagesInstalled, runCommand } from './prerequisites.ts';

await runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  assertServerPackagesInstalled();
  const { runEnvironment } = await import('./environment.ts');
  await runEnvironment(values.lan);
});
