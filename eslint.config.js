const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_LAYERS = ['components', 'contexts', 'hooks', 'theme', 'assets'];
const CORE_LAYERS = ['services', 'domain', 'types'];

/** For each shipped layer, the other layers that it may import. */
const ALLOWED_IMPORTS = {
  app: [...UI_LAYERS, ...CORE_LAYERS],
  components: [...UI_LAYERS, ...CORE_LAYERS],
  contexts: [...UI_LAYERS, ...CORE_LAYERS],
  hooks: [...UI_LAYERS, ...CORE_LAYERS],
  theme: [],
  services: ['domain', 'types'],
  domain: ['types'],
  types: [],
  database: ['domain', 'types'],
  platform: ['types'],
};
const SHIPPED_LAYERS = Object.keys(ALLOWED_IMPORTS);
const SHIPPED_FILES = [
  'index.ts',
  ...SHIPPED_LAYERS.map(layer => `${layer}/**`),
];

const LAYER_ZONES = [
  { target: './index.ts', from: ['./dev', './test'] },
  ...SHIPPED_LAYERS.map(layer => ({
    target: `./${layer}`,
    from: [...SHIPPED_LAYERS, 'dev', 'test']
      .filter(
        other => other !== layer && !ALLOWED_IMPORTS[layer].includes(other)
      )
      .map(other => `./${other}`),
  })),
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const OFFLINE_MESSAGE = 'The app makes no network request.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map(
          name => ({
            name,
            message: OFFLINE_MESSAGE,
          })
        ),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['Object', 'Map'].map(object => ({
          object,
          property: 'groupBy',
          message: HERMES_MESSAGE,
        })),
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Locale'].map(
          property => ({ object: 'Intl', property, message: HERMES_MESSAGE })
        ),
      ],
    },
  },
  {
    files: ['domain/**', 'services/**', 'database/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            'react',
            'react-*',
            '@react-*/*',
            'expo',
            'expo-*',
            '@expo/*',
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**', 'contexts/**', 'hooks/**'],
    ignores: ['components/ui/{AppText,AppTextInput,Touchable}.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: [
            'Text',
            'TextInput',
            'Pressable',
            'TouchableOpacity',
            'Alert',
          ],
          allowTypeImports: true,
          message: 'Use the primitives in components/ui.',
        },
      ],
    },
  },
]);
