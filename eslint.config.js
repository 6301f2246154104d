const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { configs: typescript } = require('typescript-eslint');

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const TOOLING = ['dev', 'test', 'bench'];

// Each of the phone's layers may import only from those after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'core'];
const PHONE = [...LAYERS.slice(0, -1), 'constants', 'locales'];

const zone = (targets, sources, message) => ({
  target: targets.map((folder) => `./${folder}`),
  from: sources.map((folder) => `./${folder}`),
  message,
});

const zones = [
  ...LAYERS.slice(1).map((layer, index) =>
    zone([layer], LAYERS.slice(0, index + 1), `Imports go one way: ${LAYERS.join(' → ')}.`),
  ),
  zone(['constants', 'locales'], LAYERS.slice(0, -1), 'Tokens and words depend on nothing but core.'),
  zone(['core', 'backend'], PHONE, 'The server and the phone share only core.'),
  zone([...PHONE, 'core'], ['backend'], 'The server and the phone share only core.'),
  zone([...PHONE, 'core', 'backend'], TOOLING, 'What ships imports nothing from dev/, test/ or bench/.'),
];

// A promise must be awaited, voided or caught (no-floating-promises). So forbidding the last two outside effects and
// the write hooks, and async handlers too, leaves a tap no other way to start a write. Refreshing is not a write.
const INSIDE_HOOK = 'CallExpression[callee.name=/^use(Write|AsyncAction|Effect|LayoutEffect)$/] *';
const WRITES_OUTSIDE_HOOK = [
  'ImportSpecifier[imported.name="useMutation"]',
  'Property[key.name=/^on[A-Z]/] > :function[async=true]',
  `:function UnaryExpression[operator="void"] > CallExpression[callee.type="Identifier"][callee.name!=/^(refresh|retry|submitForm|setValues)/]:not(${INSIDE_HOOK})`,
  `:matches(ExpressionStatement, UnaryExpression) > CallExpression[callee.property.name=/^(then|catch|finally)$/]:not(${INSIDE_HOOK})`,
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '.expo', '.local', 'test-results', 'expo-env.d.ts']),
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescript.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^expo-router/entry$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: PHONE.filter((folder) => folder !== 'lib').map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase', message: 'Only lib talks to Firebase.' }] },
      ],
    },
  },
  {
    files: ['app/**', 'components/**', 'hooks/**'],
    ignores: ['hooks/common/useAsyncAction.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...WRITES_OUTSIDE_HOOK.map((selector) => ({
          selector,
          message: 'Start a write with useWrite, or with useAsyncAction if it needs no account.',
        })),
      ],
    },
  },
  {
    files: ['lib/**', 'backend/**'],
    ignores: [...TESTS, 'lib/common/firebase/queryOf.ts', 'lib/common/live/client.ts', 'backend/common/queries.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...['callee.name', 'callee.property.name'].map((name) => ({
          selector: `CallExpression[${name}=/^(where|orderBy)$/]`,
          message: 'Declare the query as a shape in core, so that its index is deployed.',
        })),
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|date-fns/)', message: 'core has no React, Firebase or I/O.' }] },
      ],
      'no-restricted-globals': ['error', 'fetch', 'process', 'performance', 'setTimeout', 'localStorage', 'console'],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'core has no clock.' },
        { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: 'core has no clock.' },
        { selector: 'MemberExpression[object.name="Math"][property.name="random"]', message: 'core is pure.' },
      ],
    },
  },
]);
