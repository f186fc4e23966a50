import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
    name: 'Dayleaf',
    slug: 'dayleaf',
    version: '1.0.0',
    scheme: 'dayleaf',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: { apiBaseUrl: process.env.API_BASE_URL },
};

export default config;
