const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const SHARED_LAYERS = ['components', 'hooks', 'config', 'math', 'services', 'api'].map(
  (directory) => `./src/${directory}`,
);

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '**/.expo'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/NAME; the package root adds 2.7 MB.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './scripts'] },
            { target: './src/features', from: ['./src/screens', './src/navigation'] },
            {
              target: SHARED_LAYERS,
              from: ['./src/features', './src/screens', './src/navigation'],
            },
            { target: ['./src/features', './src/screens'], from: './src/services/device' },
          ],
        },
      ],
    },
  },
]);
