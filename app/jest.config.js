const TRANSFORMED = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@gorhom',
    '@shopify/flash-list',
];

const screensOn = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/*.test.js'],
    testEnvironment: '<rootDir>/testing/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/testing/standIns.js', '<rootDir>/testing/lifecycle.js'],
    moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
        '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

module.exports = {
    projects: [
        screensOn('ios'),
        screensOn('android'),
        { displayName: 'build', testMatch: ['<rootDir>/__tests__/build/*.test.js'] },
    ],
    testTimeout: 300_000,
    // Each file runs a server of its own beside it.
    maxWorkers: '50%',
};
