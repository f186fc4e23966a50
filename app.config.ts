import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { getFirebaseFiles } from './config/firebaseFiles';
import packageJson from './package.json';

const APP_ID = 'app.dayleaf.mobile';

/** The system draws these before any JavaScript runs. They are the tokens of `global.css`. */
const COLORS = { accent: '#19669b', lightBackground: '#f8f6f1', darkBackground: '#14191e' };

const cameraPermission =
    'Dayleaf uses the camera to take photos and short videos for profiles, stories and plans.';
const photosPermission = 'Dayleaf uses the photos and videos you choose for profiles, stories and plans.';
const microphonePermission =
    'Dayleaf uses the microphone when you dictate a message, film a video or record your voice for narration.';

const apiBaseUrl = process.env.API_BASE_URL;
const buildProfile = process.env.EAS_BUILD_PROFILE;
const firebaseFiles = getFirebaseFiles();

// The server that answers the API also serves the share links. Both systems verify only HTTPS hosts.
const linkHosts = apiBaseUrl?.startsWith('https://') ? [new URL(apiBaseUrl).hostname] : [];

if ((buildProfile === 'preview' || buildProfile === 'production') && linkHosts.length === 0) {
    throw new Error(`A ${buildProfile} build requires API_BASE_URL to be an https:// URL.`);
}
if (buildProfile === 'production' && !firebaseFiles) {
    throw new Error('A production build requires GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST.');
}

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
];
const firebaseBuildProperties = {
    ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
};

const config: ExpoConfig = {
    name: 'Dayleaf',
    slug: 'dayleaf',
    version: packageJson.version,
    scheme: 'dayleaf',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: COLORS.accent,
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        associatedDomains: linkHosts.map((host) => `applinks:${host}`),
        googleServicesFile: firebaseFiles?.ios,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: COLORS.accent },
        // The app's files are photos of the supported person, and a sign-in restores all of them.
        allowBackup: false,
        // Without it, Android may delay a reminder by up to an hour.
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        blockedPermissions: [
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.USE_BIOMETRIC',
            'android.permission.USE_FINGERPRINT',
            'com.google.android.c2dm.permission.RECEIVE',
        ],
        intentFilters: linkHosts.map((host) => ({
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
        })),
        googleServicesFile: firebaseFiles?.android,
    },
    plugins: [
        'expo-router',
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 120,
                backgroundColor: COLORS.lightBackground,
                dark: { image: './assets/splash-icon.png', backgroundColor: COLORS.darkBackground },
            },
        ],
        ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
        ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.accent }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-build-properties', firebaseFiles ? firebaseBuildProperties : {}],
        ...(firebaseFiles ? firebasePlugins : []),
    ],
    extra: {
        apiBaseUrl,
        hasFirebase: firebaseFiles !== null,
        eas: { projectId: process.env.EAS_PROJECT_ID },
    },
};

/** expo-notifications bundles Firebase Messaging, which would register for push that the app never uses. */
function disablePushRegistration(baseConfig: ExpoConfig): ExpoConfig {
    return withAndroidManifest(baseConfig, (manifestConfig) => {
        const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
        const application = getMainApplicationOrThrow(manifestConfig.modResults);
        addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
        return manifestConfig;
    });
}

export default disablePushRegistration(config);
