const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers that follow it.
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/services', 'src/network'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));
const importZones = [
  ...layerZones,
  {
    target: ['src/platform', 'src/stores', 'src/domain', 'src/validation'],
    from: LAYERS.slice(0, 4),
  },
  { target: ['app', 'src', 'modules', 'index.tsx'], from: ['dev', 'server', 'test', 'e2e'] },
];

const TEST_FILES = ['**/*.test.{ts,tsx,ios.tsx,android.tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig(
  globalIgnores(['server', '**/dist', '**/.expo', 'coverage', 'src/network/generated']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and the rules parse every dependency to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['app/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i], TemplateElement[value.raw=/#[0-9a-f]{6}|rgba?\\(/i]',
          message: 'Take colours from src/design.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
