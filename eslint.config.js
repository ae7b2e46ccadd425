const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const importZones = [
  { target: ['./app', './src', './index.js'], from: './dev' },
  { target: './src/components', from: './src/features' },
  { target: ['./src/lib', './src/content'], from: ['./src/features', './src/components'] },
];

// Each package root adds 0.3 to 4 MB to the bundle.
const restrictedPackageRoots = [
  { name: '@expo/vector-icons', message: 'Use the Icon component.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'zod', message: 'Import zod/v3.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.venv/', '**/*.gen.js', 'test-results/'] },
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: './jsconfig.json' } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: restrictedPackageRoots }],
    },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'tests/**', 'benchmarks/**', '**/*.test.{js,jsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
