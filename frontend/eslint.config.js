const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const ROOT_IMPORTS = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/poppins',
  '@expo-google-fonts/noto-naskh-arabic',
].map((name) => ({
  name,
  message: 'Import a subpath: the root import adds the whole package to the bundle.',
}));

const RAW_CONTROLS = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
  message: 'Use the component from @/components.',
};

const SHARED_LAYERS = ['components', 'hooks', 'i18n', 'services', 'theme', 'utils'].map(
  (name) => `./src/${name}`,
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.d.ts', 'test-results']),
  expoConfig,
  {
    plugins: { 'react-native': reactNative },
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/jsconfig.json` } } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['./index.js', './src'], from: ['./dev', './e2e', './test'] },
            {
              target: [...SHARED_LAYERS, './src/features', './src/navigation'],
              from: './src/device',
            },
            { target: SHARED_LAYERS, from: ['./src/features', './src/navigation'] },
            { target: './src/features', from: './src/navigation', except: ['./routes.js'] },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: ROOT_IMPORTS }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'The app has no web branch: the preview hands in an adapter.',
        },
      ],
    },
  },
  {
    files: ['src/features/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [...ROOT_IMPORTS, RAW_CONTROLS] }] },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'dev/*.js', 'dev/testData/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures call a function named `use`, and need an object pattern even if empty.
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
