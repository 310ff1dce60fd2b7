const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** The features that each feature may import. Every other pair communicates by route. */
const ALLOWED_IMPORTS_BY_FEATURE = {
  dreams: ['symbols', 'journal'],
  home: ['night-istikhara'],
  journal: ['symbols'],
  'night-istikhara': ['journal'],
  notes: ['journal'],
  'quran-istikhara': ['journal'],
  settings: [],
  'share-cards': ['symbols'],
  symbols: [],
};

const FOUNDATION_LAYERS = ['core', 'theme', 'i18n'];
const ALLOWED_IMPORTS_BY_LAYER = {
  app: ['features', 'components', ...FOUNDATION_LAYERS],
  features: ['components', ...FOUNDATION_LAYERS],
  components: FOUNDATION_LAYERS,
  adapters: ['core'],
  i18n: ['core'],
  theme: ['core'],
  core: [],
};

function createImportZones(directory, allowedImportsByName) {
  return Object.entries(allowedImportsByName).map(([name, allowedNames]) => ({
    target: `${directory}/${name}`,
    from: directory,
    except: [name, ...allowedNames].map((allowedName) => `./${allowedName}`),
  }));
}

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', 'screenshots', '**/.expo'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // A JSON asset is required inside a function so that it is not evaluated at start-up.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      // Journal text must not reach a log or the network.
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'document', 'window'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.tsx'], from: ['./dev', './scripts', './tests'] },
            { target: './src/App.tsx', from: './src/adapters' },
            ...createImportZones('./src', ALLOWED_IMPORTS_BY_LAYER),
            ...createImportZones('./src/features', ALLOWED_IMPORTS_BY_FEATURE),
          ],
        },
      ],
    },
  },
  {
    files: ['src/features/*/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'] }] },
  },
]);
