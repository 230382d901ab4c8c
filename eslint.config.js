const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING_DIRECTORIES = ['./dev', './test', './e2e', './bench'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '{,dev/}{ios,android}/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: [...TOOLING_DIRECTORIES, './server'] },
            { target: './server', from: [...TOOLING_DIRECTORIES, './src'] },
            { target: './core', from: [...TOOLING_DIRECTORIES, './src', './server'] },
            { target: ['./plugins', './app.config.ts'], from: TOOLING_DIRECTORIES },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'The barrel adds 1.9 MB of bytecode. Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
]);
