const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const SOURCE_DIRECTORY = './frontend/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'frontend/test/**', 'e2e/**'];

const LOWER_LAYERS = ['database', 'api', 'adapters', 'domain'];
const VIEW_LAYERS = ['components', 'theme', 'domain'];

/** What each directory of frontend/src may import, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'store', 'adapters/datePicker/types.ts', ...VIEW_LAYERS],
  screens: ['hooks', 'store', 'adapters', ...VIEW_LAYERS],
  hooks: ['store', 'adapters', 'theme', 'domain'],
  store: ['sync', ...LOWER_LAYERS],
  sync: LOWER_LAYERS,
  database: ['adapters', 'domain'],
  api: ['adapters', 'domain'],
  adapters: VIEW_LAYERS,
  components: ['theme', 'domain'],
  theme: [],
  domain: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
    target: `${SOURCE_DIRECTORY}/${layer}`,
    from: SOURCE_DIRECTORY,
    except: [layer, ...allowedPaths],
    message: `${layer} may import only: ${[layer, ...allowedPaths].join(', ')}.`,
  })),
  {
    target: `${SOURCE_DIRECTORY}/adapters/!(datePicker)/**`,
    from: [`${SOURCE_DIRECTORY}/components`, `${SOURCE_DIRECTORY}/theme`],
    message: 'Of the adapters, only the date picker draws anything.',
  },
  {
    target: `${SOURCE_DIRECTORY}/!(adapters)/**`,
    from: `${SOURCE_DIRECTORY}/adapters/*/!(types.ts)`,
    message: "Import the adapter's types. The entry point passes its implementation in.",
  },
  {
    target: [SOURCE_DIRECTORY, './frontend/index.ts'],
    from: ['./frontend/dev', './frontend/test'],
    message: 'The release must build without dev/ and test/.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/coverage/',
    'backend/',
    'frontend/**/{ios,android}/',
    'frontend/src/api/schema.d.ts',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc and Jest report these, and they understand .ios.ts and .android.ts.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}', 'frontend/index.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in frontend/dev.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'The app is for phones. frontend/dev passes in what the browser preview lacks.',
        },
      ],
    },
  },
]);
