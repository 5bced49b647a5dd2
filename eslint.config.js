const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The product must build without dev/ and test/.',
};
const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }],
});
const SCREEN_IMPORTS = { group: ['**/screens/*'], message: 'Navigate to a screen by its route name.' };
const UI_IMPORTS = {
  regex: '^react($|-native|-i18next)|/(components|hooks|providers)/',
  allowTypeImports: true,
  message: 'Rules and repositories hold no UI code.',
};
const DATABASE_IMPORTS = {
  regex: '^drizzle-orm|/db/(schema|writeRecord)',
  allowTypeImports: true,
  message: 'Only repositories query the database.',
};
const REPOSITORY_IMPORTS = {
  regex: '/(db|repository|services)/',
  allowTypeImports: true,
  message: 'Rules are pure functions.',
};

module.exports = defineConfig([
  {
    ignores: ['**/build/', '**/.expo/', 'server/', 'src/db/migrations/', '**/*.generated.*', 'test-results/'],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'App.tsx', 'src/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }], ...restrictImports() },
  },
  { files: ['src/features/**'], rules: restrictImports(SCREEN_IMPORTS) },
  {
    files: ['src/features/*/{screens,components,hooks}/**'],
    rules: restrictImports(SCREEN_IMPORTS, DATABASE_IMPORTS),
  },
  { files: ['src/features/*/repository/**'], rules: restrictImports(SCREEN_IMPORTS, UI_IMPORTS) },
  {
    files: ['src/features/*/rules/**'],
    rules: restrictImports(SCREEN_IMPORTS, UI_IMPORTS, DATABASE_IMPORTS, REPOSITORY_IMPORTS),
  },
  {
    files: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
    },
  },
]);
