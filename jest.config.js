// One time zone for every machine. It is behind UTC and changes its clocks at midnight, which exposes date errors.
process.env.TZ = 'America/Santiago';

/** Packages that publish untranspiled code. Each name also matches as a prefix. */
const TRANSPILED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@gorhom',
    '@shopify/flash-list',
    'heroui-native',
    'uniwind',
    'standard-navigation',
];

const commonConfig = {
    modulePathIgnorePatterns: [
        '<rootDir>/server/',
        '<rootDir>/e2e/',
        '<rootDir>/dist/',
        '<rootDir>/dev/dist/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup/common.ts'],
};

const nativeConfig = {
    ...commonConfig,
    moduleNameMapper: {
        '\\.css$': '<rootDir>/__tests__/support/setup/emptyModule.ts',
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        ...commonConfig.moduleNameMapper,
    },
    setupFilesAfterEnv: [
        ...commonConfig.setupFilesAfterEnv,
        '<rootDir>/__tests__/support/setup/nativeModules.ts',
        '<rootDir>/__tests__/support/setup/libraryWarnings.ts',
    ],
    transformIgnorePatterns: [
        `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
};

/** @type {import('jest').Config} */
module.exports = {
    // The default is one worker on a 2-core machine.
    maxWorkers: 2,
    testTimeout: 120_000,
    // Each project narrows this pattern.
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    projects: [
        {
            ...commonConfig,
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
            testPathIgnorePatterns: ['/__tests__/native/', '\\.android\\.test\\.'],
        },
        {
            ...nativeConfig,
            displayName: 'ios',
            preset: 'jest-expo/ios',
            testMatch: ['<rootDir>/__tests__/**/*.test.tsx', '<rootDir>/__tests__/native/**/*.test.ts'],
            testPathIgnorePatterns: ['\\.android\\.test\\.'],
        },
        {
            ...nativeConfig,
            displayName: 'android',
            preset: 'jest-expo/android',
            testMatch: [
                '<rootDir>/__tests__/**/*.android.test.{ts,tsx}',
                '<rootDir>/__tests__/native/**/*.test.{ts,tsx}',
            ],
        },
    ],
};
