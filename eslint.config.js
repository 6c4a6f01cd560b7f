import { readdirSync } from 'node:fs';

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbid = (files, group, message, paths = []) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }], paths }] },
});

const NOT_THE_APP = {
  group: ['**/mobile/**', '~/*'],
  message: 'The server never imports the app.',
};

/** From the top down. Each imports only from those below it. */
const SERVICES = [
  ...['demo', 'imports', 'exports', 'public', 'backup'],
  ...['accounts', 'review', 'records', 'school', 'content'],
  'derived',
  ...['sources', 'media'],
];

function importsOnly(files, services) {
  const others = readdirSync(new URL('backend/src/services', import.meta.url))
    .filter((name) => !name.includes('.') && !services.includes(name))
    .concat('api', 'app', 'cli', 'startup');
  const above = {
    regex: `^(\\./services/|(\\.\\./)+(services/)?)(${others.join('|')})(/|$)`,
    message: 'A service imports only from those below it. The order is in eslint.config.js.',
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [NOT_THE_APP, above] }] },
  };
}

const KEEPS_CAUSE =
  ':has(ThrowStatement, CallExpression[callee.name=/^(logError|toastError|remember)$/])';
const CATCH = 'CallExpression[callee.property.name="catch"] > .arguments';
const THEN = 'CallExpression[callee.property.name="then"] > .arguments:nth-child(2)';
const swallowedErrors = [
  'CatchClause[param=null]',
  `CatchClause:not(${KEEPS_CAUSE})`,
  ...[CATCH, THEN].flatMap((handler) => [
    `${handler}[name="ignore"]`,
    `${handler}:function[params.length=0]`,
    `${handler}:function:not(${KEEPS_CAUSE})`,
  ]),
].map((selector) => ({ selector, message: 'Throw the error on, or log it (logError, logAs).' }));

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'test-results/',
    'data/',
    'mobile/{ios,android}/',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The compiler checks imports, and these rules would parse every library again to do the same.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
    },
  },
  {
    files: ['{core,backend,mobile}/{src,app}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { ignores: ['mobile/{app,src}/**', 'core/src/**'], languageOptions: { globals: globals.node } },
  {
    ignores: ['mobile/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: ['mobile/test/**/*.{js,ts,tsx}'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['mobile/test/**/*.{ts,tsx}'],
    // A jest.mock factory can only load its double with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/{app,src}/**'],
    rules: { 'no-restricted-syntax': ['error', ...swallowedErrors] },
  },
  {
    files: ['e2e/**'],
    // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  forbid(
    ['core/src/**'],
    ['node:*', 'react', 'react-*', 'expo', 'expo-*'],
    'core has no React or I/O.',
  ),
  forbid(['backend/src/**'], NOT_THE_APP.group, NOT_THE_APP.message),
  importsOnly(['backend/src/{models,services}/**', 'backend/src/context.ts'], []),
  ...SERVICES.map((name, rank) =>
    importsOnly([`backend/src/services/${name}/**`], SERVICES.slice(rank)),
  ),
  forbid(
    ['mobile/{app,src}/**'],
    ['**/backend/**', '**/test/**'],
    'The app never ships the server or the stand-in.',
    [
      {
        name: 'react-native',
        importNames: ['Pressable'],
        message: 'Use ui/Pressable, which ignores a tap that began before it was on screen.',
      },
    ],
  ),
  { files: ['mobile/src/components/ui/Pressable.tsx'], rules: { 'no-restricted-imports': 'off' } },
]);
