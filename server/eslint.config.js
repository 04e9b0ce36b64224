import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const developmentImports = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code must not import development code.',
};
const routeImports = {
  group: ['**/routes.ts', '**/*Routes.ts'],
  message: 'Imports point one way: routes, then services, then db and storage.',
};
const moduleImports = {
  group: ['**/modules/**'],
  message: 'db/, mail/ and storage/ must not import feature modules.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['dist', 'coverage', 'data']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  { languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } } },
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['src/**'], rules: restrictImports(developmentImports) },
  { files: ['src/modules/**'], rules: restrictImports(developmentImports, routeImports) },
  {
    files: ['src/{db,mail,storage}/**'],
    rules: restrictImports(developmentImports, moduleImports),
  },
);
