import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { previewDirectory, rootDirectory } from '../../dev/paths.ts';

export const exportDirectory = path.join(previewDirectory, 'dist');

/** The export's API URL. It is relative, so that one export works with a server on any port. */
export const apiPathPrefix = '/api';

const sourceDirectories = ['src', 'assets', 'dev/standIns', 'server/src/domain'];
const sourceFiles = [
  'babel.config.js',
  'package-lock.json',
  'dev/app.json',
  'dev/index.tsx',
  'dev/metro.config.cjs',
];

function listFiles(directory: string): string[] {
  return readdirSync(path.join(rootDirectory, directory), { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(directory, name))
    .filter((file) => statSync(path.join(rootDirectory, file)).isFile());
}

function hashSources(): string {
  const files = [...sourceFiles, ...sourceDirectories.flatMap(listFiles)];
  const hash = createHash('sha256');
  for (const file of files.filter((name) => !/\.(test|generated)\./.test(name)).sort()) {
    hash.update(file).update(readFileSync(path.join(rootDirectory, file)));
  }
  return hash.digest('hex');
}

/** Writes a production export of the preview, unless the last one has the same sources. */
export async function exportPreview(): Promise<void> {
  const hashPath = path.join(exportDirectory, 'sources.sha256');
  const sourceHash = hashSources();
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;

  console.log('Exporting the preview...');
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: previewDirectory,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiPathPrefix,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  writeFileSync(hashPath, sourceHash);
}
