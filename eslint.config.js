import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const NO_OWN_CLOCK = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name=/^Date(Time)?$/][property.name='now']",
  message: "Take the time from the club's clock, or as an argument.",
};

const NO_SQL = {
  selector:
    "CallExpression[callee.property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/], ImportDeclaration[source.value='kysely']",
  message: 'SQL belongs in a repository.',
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'test-results/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['applications/*/{app,src}/**', 'packages/shared/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['backend/app/**', 'packages/shared/src/**'],
    ignores: ['**/*.test.js', 'backend/app/platform/clock.js'],
    rules: { 'no-restricted-syntax': ['error', NO_OWN_CLOCK, NO_SQL] },
  },
  {
    files: ['backend/app/**/*repository.js', 'backend/app/platform/database/**'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-syntax': ['error', NO_OWN_CLOCK] },
  },
  {
    files: ['applications/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // No `window` or `document` here: what runs on a phone cannot lean on a browser.
    files: ['applications/member/{app,src}/**'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
  },
  {
    files: ['applications/member/src/**'],
    ignores: ['**/shared/components/Pressable.jsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity', 'TouchableHighlight'],
          message: 'Use the Pressable of @shared/components, which ignores a stray second tap.',
        },
        {
          name: 'react',
          importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
          message:
            'FlashList keeps the data of an interrupted render, and crashes. Use useDebouncedValue.',
        },
      ],
    },
  },
  {
    files: ['applications/admin/src/**', '**/*.web.{js,jsx}', 'benchmarks/**', 'browser-tests/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['applications/member/**/*.test.{js,jsx}', 'applications/member/**/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  prettier,
];
