const { resolve } = require('node:path');

const rootDir = resolve(__dirname, '../..');

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  '@exodus',
  '@noble',
  'clipper2-ts',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'kdbush',
  'marked',
  'mingo',
  'postgrator',
  'react-error-boundary',
  'suncalc',
  'supercluster',
  'uuid',
];

function createTransformIgnorePatterns(additionalPackages = []) {
  return [`node_modules/(?!(${[...ES_MODULE_PACKAGES, ...additionalPackages].join('|')})/)`];
}

/** The base of every Jest project that runs on plain Node. */
const nodeProject = {
  rootDir,
  testEnvironment: 'node',
  transform: {
    '\\.(m?js|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: createTransformIgnorePatterns(),
};

module.exports = { rootDir, createTransformIgnorePatterns, nodeProject };
