import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const tests = ['**/*.test.js', '**/testing/**'];
const forbid = (target, from) => from.map((folder) => ({ target, from: folder }));

const importDirections = [
    ...forbid('./rules', ['./app', './server']),
    ...forbid('./server', ['./app']),
    ...forbid('./app', ['./server']),
    ...forbid('./app/components', ['./app/screens']),
    ...forbid('./app/hooks', ['./app/screens', './app/components']),
    ...forbid('./app/services', ['./app/screens', './app/components', './app/hooks', './app/context']),
    ...forbid('./server/features/*/queries.js', ['./server/features/*/service.js', './server/features/*/routes.js']),
    ...forbid('./server/db', ['./server/features', './server/http']),
    ...forbid('./server/adapters', ['./server/features', './server/http']),
];

export default [
    { ignores: ['app/dist/**', 'app/.expo/**', 'city-plans-data/**'] },
    js.configs.recommended,
    {
        languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
        plugins: { import: imports },
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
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
    { files: ['app/*.config.js', 'app/testing/**'], languageOptions: { globals: globals.node } },
    { files: tests.map((pattern) => `app/${pattern}`), languageOptions: { globals: globals.jest } },
    { files: tests, rules: { 'import/no-restricted-paths': 'off' } },
];

function reactNativeGlobals() {
    const names = ['__DEV__', 'process', 'require', 'requestAnimationFrame', 'XMLHttpRequest'];
    return Object.fromEntries(names.map((name) => [name, 'readonly']));
}
