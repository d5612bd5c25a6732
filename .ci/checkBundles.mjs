// Checks the output directory of `expo export --source-maps`, which is the only argument.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const maxByteCount = 7_000_000;
const exportDirectory = process.argv[2];

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findProblems(platform) {
  const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  // Each source is a path from the project's root, such as /src/App.tsx.
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => /^\/(dev|e2e|test)\//.test(source))
    .map((source) => `The ${platform} bundle contains ${source}.`);
  if (!sources.includes('/src/App.tsx')) {
    problems.push(`The ${platform} source map lacks /src/App.tsx, so its paths cannot be checked.`);
  }
  if (byteCount > maxByteCount) {
    problems.push(`The ${platform} bundle has ${byteCount} bytes; the limit is ${maxByteCount}.`);
  }
  return problems;
}

for (const problem of ['ios', 'android'].flatMap(findProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
