const { resolve } = require('node:path');

const rootDir = resolve(__dirname, '../..');

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  '@exodus',
  '@noble',
  'clipper2-ts',
  'd3-array',
  'd3-contour',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'internmap',
  'kdbush',
  'marked',
  'mingo',
  'polylabel',
  'postgrator',
  'react-error-boundary',
  'suncalc',
  'supercluster',
  'tinyqueue',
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
