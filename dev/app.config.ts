import path from 'node:path';

import { getConfig, type ExpoConfig } from 'expo/config';

const repositoryRoot = path.dirname(__dirname);
const { exp: productionConfig } = getConfig(repositoryRoot, { isPublicConfig: true });

const config: ExpoConfig = {
    ...productionConfig,
    // The development build is compiled from the root configuration, so no plugin runs here.
    plugins: [],
    platforms: ['ios', 'android', 'web'],
    icon: '../assets/icon.png',
    // The other native settings hold paths that are relative to the repository root.
    ios: { bundleIdentifier: productionConfig.ios?.bundleIdentifier },
    android: { package: productionConfig.android?.package },
    web: { output: 'single', favicon: path.join(repositoryRoot, 'assets/favicon.png') },
};

export default config;
