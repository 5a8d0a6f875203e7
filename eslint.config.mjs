import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** What each folder of src/ may import besides itself. */
const MAY_IMPORT = {
  router: ['pages', 'components', 'stores', 'utils'],
  pages: ['components', 'stores', 'utils', 'api'],
  components: ['utils'],
  stores: ['api', 'utils'],
  api: ['utils'],
  utils: [],
};

/** The folders of src/utils. Each may import only those before it, so arithmetic knows no wording. */
const UTILS_IN_ORDER =
  'work look numbers mix fields words search forms materials records calculator backup'.split(' ');

const zones = [
  ...UTILS_IN_ORDER.slice(0, -1).map((folder, index) => ({
    target: `src/utils/${folder}`,
    from: UTILS_IN_ORDER.slice(index + 1).map((later) => `src/utils/${later}`),
  })),
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `src/${folder}`,
    from: 'src',
    except: [folder, ...allowed],
  })),
  { target: 'src/pages', from: 'src/api/storage', message: 'Go through a store.' },
];

const HERMES_GLOBALS = ['setTimeout', 'clearTimeout', 'console', 'TextEncoder', 'atob', 'btoa'];

const missingInHermes = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { property: 'formatToParts' },
].map((rule) => ({ ...rule, message: 'Hermes lacks this on at least one platform.' }));

export default [
  { ignores: ['android', 'ios', 'dist', 'coverage', 'test-results'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  importPlugin.flatConfigs.errors,
  {
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      // This resolver cannot follow a package's "exports", so it checks only our own files.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**'],
    languageOptions: {
      globals: Object.fromEntries(HERMES_GLOBALS.map((name) => [name, 'readonly'])),
    },
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Pressable'], message: 'Use Tappable.' },
      ],
    },
  },
  {
    files: ['src/utils/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*'] }] },
  },
  {
    files: ['**/*.web.js', 'web/**', 'e2e/**', 'bench/**', 'tests/api/browser*'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['*.config.*', 'tools/**', 'tests/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
];
