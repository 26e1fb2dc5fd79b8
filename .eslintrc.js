const APP_FILES = ['App.tsx', 'index.js', 'src/**'];

/** Globals that Node and browsers have and Hermes lacks, so tests would not detect their use. */
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'CompressionStream',
  'DOMParser',
  'DecompressionStream',
  'FileReaderSync',
  'OffscreenCanvas',
  'SharedArrayBuffer',
  'TextDecoder',
  'WebAssembly',
  'Worker',
  'XMLSerializer',
  'createImageBitmap',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'window',
];
const INTL_CLASSES_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

const ENGINE_PACKAGES = [
  '@sqlite.org/*',
  '@turf/*',
  'geotiff',
  'iconv-lite',
  'jsts',
  'monaco-editor',
  'pyodide',
  'shpjs',
];
const NATIVE_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-maps',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-webview',
];

/** For each directory of `src/`, the directories above it, which it must not import. */
const USER_INTERFACE = ['screens', 'navigation', 'components'];
const HIGHER_DIRECTORIES = {
  screens: [],
  navigation: [],
  components: ['screens'],
  stores: USER_INTERFACE,
  storage: [...USER_INTERFACE, 'stores'],
  online: [...USER_INTERFACE, 'stores'],
  bridge: [...USER_INTERFACE, 'stores'],
  theme: [...USER_INTERFACE, 'stores', 'storage', 'online', 'bridge'],
  i18n: [...USER_INTERFACE, 'stores', 'storage', 'online', 'bridge'],
  native: [...USER_INTERFACE, 'stores', 'storage', 'online', 'bridge'],
  services: [...USER_INTERFACE, 'stores', 'storage', 'online', 'bridge'],
};

function restrictPackages(...groups) {
  const patterns = [
    {group: ['node:*'], message: 'Node modules exist neither on the phone nor in the engine.'},
    ...groups,
  ];
  const paths = [
    {name: 'react-native', importNames: ['Alert'], message: 'Use the shared controls.'},
    {name: 'lucide-react-native', allowTypeImports: true, message: 'Import one icon by its path.'},
  ];
  return {'@typescript-eslint/no-restricted-imports': ['error', {patterns, paths}]};
}

const enginePackages = {group: ENGINE_PACKAGES, message: 'Only the engine can run this package.'};
const nativePackages = {group: NATIVE_PACKAGES, message: 'Use the service from AppServices.'};

const importZones = [
  {target: ['src', 'App.tsx', 'index.js'], from: ['dev', 'e2e', 'bench', 'scripts', '__tests__']},
  {target: 'src/engine', from: 'src', except: ['./engine', './model', './assets']},
  {target: 'src/model', from: 'src', except: ['./model']},
  {target: 'App.tsx', from: ['src/engine', 'src/native']},
  ...Object.entries(HIGHER_DIRECTORIES).map(([directory, higherDirectories]) => ({
    target: `src/${directory}`,
    from: [...higherDirectories, 'engine', 'native']
      .filter(name => name !== directory)
      .map(name => `src/${name}`),
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', '@typescript-eslint'],
  ignorePatterns: ['/android', '/ios', '/build', '/coverage', '/vendor', '/.preview-data'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.json']}}},
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-empty': 'error',
    // Binary formats and rasterizers are written with bitwise operators.
    'no-bitwise': 'off',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: APP_FILES,
      rules: {
        'import/no-restricted-paths': ['error', {basePath: __dirname, zones: importZones}],
        ...restrictPackages(enginePackages, nativePackages),
      },
    },
    {files: ['src/native/**'], rules: restrictPackages(enginePackages)},
    {files: ['src/engine/**'], rules: restrictPackages(nativePackages)},
    {
      files: APP_FILES,
      excludedFiles: ['src/engine/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_IN_HERMES.map(name => ({name, message: 'Hermes lacks it.'})),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: 'Hermes lacks it.'},
          ...INTL_CLASSES_MISSING_IN_HERMES.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes lacks it.',
          })),
        ],
      },
    },
    {files: ['*.js'], excludedFiles: ['index.js'], env: {node: true}},
  ],
};
