import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig([
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '/(dev|e2e|test)/', message: 'src/ must build on its own.' }] },
      ],
    },
  },
  {
    files: ['src/{modules,tasks}/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'transaction', message: 'Use runTransaction from db/transaction.ts.' },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!big\\.js$|\\./)',
              message: 'src/domain also runs on the phone, so it imports only big.js.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { property: 'groupBy', message: 'Hermes does not implement it.' },
      ],
    },
  },
]);
