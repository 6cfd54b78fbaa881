// tests/device/ runs once under each of Expo's device presets.
const underPreset = (platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/device'],
    testMatch: ['**/*.test.js'],
    testEnvironment: '<rootDir>/tests/device/support/environment.cjs',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/device/support/setUp.js'],
    transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|standard-navigation))',
        '/node_modules/@react-native/babel-preset/',
    ],
});

module.exports = { projects: ['ios', 'android'].map(underPreset), testTimeout: 300000 };
