const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['test/**', '**/*.test.*'];

/** Imports point one way: a layer may use itself and those after it. */
const LAYERS = [['app'], ['features'], ['media', 'platform', 'ui', 'i18n', 'config'], ['pipeline']];

const inSource = (folders) => folders.map((folder) => `src/${folder}`);
const zones = [
  { target: 'src', from: ['test', 'tools'], message: 'Tests and tools never ship.' },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: inSource(LAYERS.slice(0, index + 1).flat()),
    message: `Imports go ${LAYERS.map((folders) => folders.join(', ')).join(' -> ')}.`,
  })),
];

module.exports = defineConfig([
  globalIgnores([
    '{.expo,android,data,dist,generated,ios,out,test-results,training}/',
    'public/generated/',
    // Expo's rules take any *.web.* file for a script.
    'tsconfig.web.json',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': {
        typescript: {
          extensions: ['', '.native', '.web']
            .flatMap((platform) => [`${platform}.ts`, `${platform}.tsx`])
            .concat('.d.ts', '.js', '.json'),
        },
      },
    },
    rules: {
      // These parse every imported package, to find what tsc finds anyway.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    extends: [typescript.configs.recommendedTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // React ignores what an event handler returns.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An adapter over a synchronous call is async so that a throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: ['src/pipeline/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|@lingui|zustand|node:)',
              message: 'The pipeline is plain TypeScript, for the app, workers and Node alike.',
            },
            {
              regex: '^@shopify/react-native-skia',
              allowTypeImports: true,
              message: 'Take Skia as an argument.',
            },
          ],
        },
      ],
    },
  },
]);
