import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Forbids the non-test `files` to import the workspaces in `workspaceNames`. */
function restrictImports(files, workspaceNames) {
  const group = workspaceNames.flatMap((name) => [
    `@bellpack/${name}`,
    `@bellpack/${name}/**`,
    `**/../${name}/**`,
  ]);
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: 'Imports point one way: dev → client, server → domain.' }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'client/android/', 'client/ios/', 'e2e/test-results/']),
  eslint.configs.recommended,
  {
    files: ['client/**', 'dev/preview/**'],
    extends: [expoConfig],
    rules: {
      // TypeScript reports these faults.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptEslint.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['domain/**'], ['client', 'server', 'dev', 'preview']),
  restrictImports(['server/**'], ['client', 'dev', 'preview']),
  restrictImports(['client/**'], ['server', 'dev', 'preview']),
);
