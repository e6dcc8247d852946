const TEST_FILES = ['*.test.ts', '*.test.tsx', '**/__tests__/**'];

const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.3 MB.',
    allowTypeImports: true,
  },
  {
    name: 'victory-native',
    message:
      'Import victory-native/lib/components/<name>; the barrel adds 2.3 MB.',
    allowTypeImports: true,
  },
];

const MODAL_IMPORT = {
  name: 'react-native',
  importNames: ['Modal'],
  message: 'Use Sheet or Overlay; on iOS a Modal can outlive its component.',
};

const TRANSPORT_IMPORTS = ['axios', 'socket.io-client'].map(name => ({
  name,
  message: 'Only src/services uses the HTTP client and the socket.',
}));

/** From highest to lowest. A layer imports only from itself and lower layers. */
const LAYERS = [
  ['navigation'],
  ['providers'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
];

function restrictImports({ paths = [], higherDirectories = [] }) {
  const patterns = [
    {
      group: ['**/dev/**', '**/e2e/**', '**/scripts/**', '**/server/**'],
      message: 'The phone app imports no development or server code.',
    },
    ...higherDirectories.map(directory => ({
      group: [`../**/${directory}`],
      message:
        'Imports run one way: navigation, providers, screens, components and hooks, store, services.',
      // Screens and components name their routes with the navigators' types.
      allowTypeImports: directory === 'navigation',
    })),
  ];
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [...BARREL_IMPORTS, MODAL_IMPORT, ...paths], patterns },
    ],
  };
}

const layerOverrides = LAYERS.map((directories, index) => ({
  files: directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
  excludedFiles: TEST_FILES,
  rules: restrictImports({
    paths: directories.includes('services') ? [] : TRANSPORT_IMPORTS,
    higherDirectories: LAYERS.slice(0, index).flat(),
  }),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android',
    '/dist',
    '/ios',
    '/server',
    '/src/services/api/generated',
    '/vendor',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'e2e/**'],
      rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports({ paths: TRANSPORT_IMPORTS }),
        // Library typings can declare these, but the phone's runtime lacks them.
        'no-restricted-globals': [
          'error',
          'Buffer',
          'crypto',
          'document',
          'localStorage',
          'process',
          'structuredClone',
          'TextDecoder',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'DisplayNames',
            'ListFormat',
            'Locale',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
        ],
      },
    },
    ...layerOverrides,
    {
      // Playwright's fixture callback, `use`, is not the React hook.
      files: ['e2e/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
