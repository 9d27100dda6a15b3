const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHARED = ['domain', 'locales'];
const APP_BASE = [...SHARED, 'constants', 'utils'];
const APP_STATE = [...APP_BASE, 'services', 'store'];

/** The top-level directories that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components'],
  components: [...APP_STATE, 'context', 'hooks', 'assets'],
  hooks: [...APP_STATE, 'context'],
  context: APP_STATE,
  store: [...APP_BASE, 'services'],
  services: APP_BASE,
  utils: [...SHARED, 'constants'],
  constants: SHARED,
  locales: [],
  domain: ['locales'],
  server: SHARED,
};

const RELATIVE_IMPORT = { regex: '^\\.', message: 'Use a root-relative import (@/…).' };
const DATE_FNS_IMPORT = {
  regex: '^date-fns(/locale)?$',
  message:
    'Import one function or locale (date-fns/addDays): Metro bundles all that an index exports.',
};
const PLATFORM_IMPORT = {
  regex: '^(?!@/|zod$|fast-deep-equal$|date-fns)',
  message: 'domain/ runs on the phone and on the server: it imports no React, Expo or Node module.',
};

function restrictImports([directory, allowedDirectories]) {
  const allowed = [directory, ...allowedDirectories];
  const patterns = [
    RELATIVE_IMPORT,
    DATE_FNS_IMPORT,
    {
      regex: `^@/(?!(${allowed.join('|')})(/|$))`,
      message: `${directory}/ may import only from ${allowed.join(', ')}.`,
    },
    ...(directory === 'domain' ? [PLATFORM_IMPORT] : []),
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.spec.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'dev/.data/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, without parsing every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.spec.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // The peers are installed only by `npm run bench`, and tsc checks every other import.
    files: ['bench/**/*.ts'],
    rules: { 'import/no-unresolved': 'off' },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(restrictImports),
]);
