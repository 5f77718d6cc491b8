/** The directories of src/, highest first. A layer imports only from its own row and the rows below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['database'],
  ['api'],
  ['formats'],
  ['platform'],
  ['constants', 'types', 'utils'],
];
const REACT_FREE_DIRECTORIES = ['services', 'database', 'api', 'formats'];

const NATIVE_ONLY_PACKAGES = [
  '@op-engineering/op-sqlite',
  '@react-native-camera-roll/camera-roll',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-orientation-locker',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
  'react-native-view-shot',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_GLOBALS = ['TextDecoder', 'structuredClone'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'AbortSignal', property: 'timeout' },
];

function createImportRule(directory, { allowsNativeCode = false } = {}) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    {
      group: [...higherDirectories, 'dev', 'bench', '__tests__'].flatMap(
        name => [`../${name}/*`, `../**/${name}/*`],
      ),
      message: `src/${directory} imports only from the layers below it.`,
    },
  ];
  if (!allowsNativeCode) {
    patterns.push({
      group: [...NATIVE_ONLY_PACKAGES, '**/native/*'],
      message:
        'Only src/platform/native imports native code. Use AppDependencies.',
    });
  }
  const paths = [
    {
      name: 'date-fns',
      message: 'Metro bundles the whole package. Import date-fns/<function>.',
    },
    ...(REACT_FREE_DIRECTORIES.includes(directory)
      ? ['react', 'react-native']
      : []),
  ];
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'build', 'coverage', '/screenshots'],
  rules: {
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: [
        'App.tsx',
        'src/**',
        'dev/**/*.{ts,tsx}',
        'bench/**',
        'scripts/**/*.ts',
      ],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...MISSING_HERMES_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
          'window',
          'document',
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_HERMES_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    ...LAYERS.flat().map(directory => ({
      files: [`src/${directory}/**`],
      rules: createImportRule(directory),
    })),
    {
      files: ['src/platform/native/**'],
      rules: createImportRule('platform', { allowsNativeCode: true }),
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['bench/**', 'scripts/**', '__tests__/**'], env: { node: true } },
  ],
};
