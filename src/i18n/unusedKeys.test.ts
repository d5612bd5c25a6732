import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { resources } from './resources';

const sourceDirectory = path.join(__dirname, '..');
const NAMESPACE_PATTERN = /(?:useTranslation\(\[?|getFixedT\(null, )'(\w+)'/g;

function readSourceFiles() {
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !/\.(test|generated)\.|^i18n.en./.test(file))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'));
}

function listKeys(value: object, prefix: string): string[] {
  return Object.entries(value).flatMap(([name, child]) =>
    typeof child === 'string'
      ? [prefix + name.replace(/_(zero|one|other)$/, '')]
      : listKeys(child, `${prefix}${name}.`),
  );
}

/** Returns each string in `source` that could be a key, in each namespace that it could be in. */
function listKeyReferences(source: string) {
  const namespaces = [...source.matchAll(NAMESPACE_PATTERN)].map((match) => match[1]);
  return [...source.matchAll(/'([\w:.]+)'|`((?:[\w:.]|\$\{[^}]+\})+)`/g)]
    .map((match) => (match[1] ?? match[2]).replace(/\$\{[^}]+\}/g, '*'))
    .filter((text) => /\w/.test(text))
    .flatMap((text) =>
      text.includes(':') ? [text] : [...namespaces, 'common'].map((name) => `${name}:${text}`),
    );
}

it('uses every translation key', () => {
  const references = new Set(readSourceFiles().flatMap(listKeyReferences));
  const templatePatterns = [...references]
    .filter((reference) => reference.includes('*'))
    .map((template) => new RegExp(`^${template.replaceAll('.', '\\.').replaceAll('*', '.+')}$`));

  const unusedKeys = Object.entries(resources.en)
    .flatMap(([namespace, messages]) => listKeys(messages, `${namespace}:`))
    // errorMessages.ts looks these up by the code in the server's response.
    .filter((key) => !key.includes(':errors.'))
    .filter((key) => !references.has(key))
    .filter((key) => !templatePatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
