import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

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
    files: ['applications/admin/src/**', '**/*.web.{js,jsx}', 'benchmarks/**', 'browser-tests/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['applications/member/**/*.test.{js,jsx}', 'applications/member/**/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  prettier,
];
