const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const MISSING_ON_PHONE = 'Hermes or React Native lacks this API, or implements it unreliably.';
const MISSING_GLOBALS = [
  'Buffer',
  'Intl',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'process',
  'structuredClone',
  'window',
];
const MISSING_METHODS = [
  'groupBy',
  'localeCompare',
  'toLocaleDateString',
  'toLocaleString',
  'toLocaleTimeString',
  'toSorted',
];

module.exports = [
  { ignores: ['android', 'ios', 'build', 'vendor'] },
  ...reactNativeConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'tsconfig.node.json', 'dev/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['src/**', 'contracts/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_ON_PHONE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: MISSING_ON_PHONE })),
        { object: 'AbortSignal', property: 'timeout', message: MISSING_ON_PHONE },
        { object: 'AbortSignal', property: 'any', message: MISSING_ON_PHONE },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>: the root has over 2,000 modules.',
          allowTypeImports: true,
        },
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro does not tree-shake.' },
        { name: '@date-fns/tz', message: MISSING_ON_PHONE },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
];
