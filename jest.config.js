const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');
const expoPreset = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, beyond those that jest-expo already transforms. */
const ES_MODULES = ['@shopify/react-native-skia', '@formatjs', '@litertjs/[^/]+/dist', 'birpc'];

const [untransformed, ...babelInternals] = expoPreset.transformIgnorePatterns;

const common = {
  roots: ['src', 'server', 'tools', 'test'].map((folder) => `<rootDir>/${folder}`),
  transformIgnorePatterns: [
    untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ...babelInternals,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
};

const SCRIPTS = '\\.[jt]sx?$';

function transforms(babelOptions) {
  // Jest runs CommonJS, in which it cannot follow an import().
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const babel = ['babel-jest', { ...babelOptions, plugins }];
  return {
    [SCRIPTS]: babel,
    '\\.mjs$': babel,
    '\\.(tflite|html|ttf)$': '<rootDir>/test/jest/asset-transformer.js',
  };
}

function phone(displayName, { watchPlugins, ...preset }) {
  const {
    [SCRIPTS]: [, babelOptions],
    ...ofImages
  } = preset.transform;
  return {
    ...preset,
    ...common,
    displayName,
    testMatch: ['**/*.test.tsx'],
    resolver: '<rootDir>/test/jest/phone-resolver.js',
    transform: { ...transforms(babelOptions), ...ofImages },
    setupFilesAfterEnv: ['<rootDir>/test/jest/phone-setup.ts', ...common.setupFilesAfterEnv],
  };
}

module.exports = {
  // Only a guard against hangs: the first test of a file also pays for transforming its imports.
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: expoPreset.moduleNameMapper,
      transform: transforms(),
    },
    phone('ios', getIOSPreset()),
    phone('android', getAndroidPreset()),
  ],
};
