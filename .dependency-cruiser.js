const { devDependencies } = require('./package.json');

const TESTS = '\\.test\\.tsx?$';
const DEV_PACKAGES = Object.keys(devDependencies);

/** Native modules that screens draw with. Every other native module needs an adapter. */
const UI_LIBRARIES = [
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'lucide-react-native',
  '@react-native-community/slider',
];

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'app-imports-no-tooling',
      severity: 'error',
      from: { path: '^(src/|index\\.js)', pathNot: TESTS },
      to: { path: '^(dev|test|server|cli|content|scripts|benchmarks)/' },
    },
    {
      name: 'contracts-import-no-other-directory',
      severity: 'error',
      from: { path: '^contracts/', pathNot: TESTS },
      to: { path: '^(src|dev|test|server|cli|content|scripts|benchmarks)/' },
    },
    {
      name: 'server-runs-without-dev-dependencies',
      severity: 'error',
      from: { path: '^server/commands/', pathNot: TESTS },
      to: {
        path: ['^(src|dev|test|scripts|benchmarks)/', `node_modules/(${DEV_PACKAGES.join('|')})/`],
        reachable: true,
      },
    },
    {
      name: 'device-libraries-only-in-adapters',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/adapters/' },
      to: {
        path: 'node_modules/.*(react-native|op-sqlite)',
        pathNot: `node_modules/(${[...UI_LIBRARIES, '@testing-library/react-native'].join('|')})/`,
      },
    },
    {
      name: 'adapters-only-from-the-entry-point',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/adapters/' },
      to: { path: '^src/adapters/' },
    },
    {
      name: 'app-imports-no-node-module',
      severity: 'error',
      from: { path: '^(src|contracts)/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['react-native', 'module', 'main', 'types'],
    },
  },
};
