import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const tests = ['**/*.test.js', '**/testing/**'];
const forbid = (target, from) => from.map((folder) => ({ target, from: folder }));

/** Each layer may import only from those after it. */
const layers = (...folders) => folders.flatMap((folder, index) => forbid(folder, folders.slice(0, index)));

const importDirections = [
    ...forbid('./rules', ['./app', './server']),
    ...forbid('./server', ['./app']),
    ...forbid('./app', ['./server']),
    ...layers('./app/screens', './app/components', './app/hooks', './app/services', './app/utils', './app/styles'),
    ...forbid('./app/services', ['./app/context']),
    ...forbid('./app/context', ['./app/screens', './app/components']),
    ...forbid('./app/screens', ['./app/services/http.js']),
    ...layers('./server/features/*/routes.js', './server/features/*/service.js', './server/features/*/queries.js'),
    ...forbid('./server/features', ['./server/cli', './server/testing']),
    ...forbid(['./server/db', './server/adapters', './server/jobs'], ['./server/features', './server/http']),
];

/** What one feature may import from another beside its service.js: parts of queries and replies, and leaf modules. */
const sharedByFeatures = [
    'accounts/sessions',
    'hours/(openState|osmHours)',
    'people/person',
    '(posts|venues)/card',
    'privacy/rule',
    'search/(filters|nearness|queries)',
    'tickets/(eventChanges|news|stock)',
    'venues/details',
];

const throughServices = {
    regex: `^\\.\\./(?!(\\w+/service|${sharedByFeatures.join('|')})\\.js)\\w+/`,
    message: 'Reach another feature through its service.js.',
};

const impure = [
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'MemberExpression[object.name="Date"][property.name="now"]',
    'MemberExpression[object.name="Math"][property.name="random"]',
    'ImportDeclaration[source.value=/^node:/]',
].map((selector) => ({ selector, message: 'rules has no I/O, clock or randomness: pass the value in.' }));

export default [
    { ignores: ['app/dist/**', 'app/.expo/**', 'city-plans-data/**'] },
    js.configs.recommended,
    {
        languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
        plugins: { import: imports },
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'max-lines': ['error', 300],
            'no-console': 'error',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'import/named': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-duplicates': 'error',
            'import/no-restricted-paths': ['error', { zones: importDirections }],
        },
    },
    { ignores: ['app/**', 'rules/**'], languageOptions: { globals: globals.node } },
    { files: ['rules/**'], languageOptions: { globals: { URL: 'readonly' } } },
    { files: ['rules/**'], ignores: tests, rules: { 'no-restricted-syntax': ['error', ...impure] } },
    { files: ['rules/cities/list.js'], rules: { 'max-lines': 'off' } },
    {
        files: ['server/features/*/*.js'],
        ignores: tests,
        rules: { 'no-restricted-imports': ['error', { patterns: [throughServices] }] },
    },
    { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
    { files: ['server/cli/**', 'scripts/**', 'bench/**', 'checks/**'], rules: { 'no-console': 'off' } },
    {
        files: ['app/**/*.js'],
        languageOptions: {
            parserOptions: { ecmaFeatures: { jsx: true } },
            globals: { ...globals['shared-node-browser'], ...reactNativeGlobals() },
        },
        plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
        settings: { react: { version: '19.2' } },
        rules: {
            'react/jsx-key': 'error',
            'react/jsx-no-undef': 'error',
            'react/jsx-uses-vars': 'error',
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
            'react-native/no-color-literals': 'error',
            'react-native/no-unused-styles': 'error',
        },
    },
    { files: ['app/**/*.web.js'], languageOptions: { globals: globals.browser } },
    {
        files: ['app/*.config.js', 'app/testing/**', 'app/__tests__/build/**'],
        languageOptions: { globals: globals.node },
    },
    { files: tests.map((pattern) => `app/${pattern}`), languageOptions: { globals: globals.jest } },
    { files: tests, rules: { 'import/no-restricted-paths': 'off' } },
];

function reactNativeGlobals() {
    const names = ['__DEV__', 'process', 'require', 'requestAnimationFrame', 'XMLHttpRequest'];
    return Object.fromEntries(names.map((name) => [name, 'readonly']));
}
