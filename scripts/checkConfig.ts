import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

type Environment = Record<string, string>;

interface IntrospectedConfig extends ExpoConfig {
    _internal: {
        modResults: {
            android: { manifest: AndroidConfig.Manifest.AndroidManifest };
            ios: {
                infoPlist: InfoPlist;
                entitlements: Record<string, unknown>;
                podfileProperties: Environment;
            };
        };
    };
}

/** The app's own manifest. Gradle merges the permissions that libraries declare into it. */
const EXPECTED_ANDROID_PERMISSIONS = [
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_PERMISSIONS = [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
];

/** expo-dev-client adds this key, and removes it from release builds. */
const DEV_CLIENT_PERMISSION = 'NSLocalNetworkUsageDescription';

const firebaseDirectory = mkdtempSync(path.join(tmpdir(), 'dayleaf-firebase-'));
after(() => rmSync(firebaseDirectory, { recursive: true }));

function writeFirebaseFile(fileName: string, content: string): string {
    const filePath = path.join(firebaseDirectory, fileName);
    writeFileSync(filePath, content);
    return filePath;
}

const previewEnv = {
    EAS_BUILD_PROFILE: 'preview',
    API_BASE_URL: 'https://dayleaf.test',
    GOOGLE_SERVICES_JSON: '',
    GOOGLE_SERVICES_PLIST: '',
};
const productionEnv = {
    ...previewEnv,
    EAS_BUILD_PROFILE: 'production',
    GOOGLE_SERVICES_JSON: writeFirebaseFile('google-services.json', '{}'),
    GOOGLE_SERVICES_PLIST: writeFirebaseFile(
        'GoogleService-Info.plist',
        '<plist version="1.0"><dict/></plist>',
    ),
};

function runCommand(command: string, env: Environment): string {
    return execSync(`npx ${command}`, { env: { ...process.env, ...env }, encoding: 'utf8', stdio: 'pipe' });
}

function introspectConfig(env: Environment): IntrospectedConfig {
    return JSON.parse(runCommand('expo config --type introspect --json', env)) as IntrospectedConfig;
}

function listLinkedPackages(env: Environment): string[] {
    const output = runCommand('expo-modules-autolinking react-native-config --platform ios --json', env);
    return Object.keys((JSON.parse(output) as { dependencies: object }).dependencies);
}

for (const env of [previewEnv, productionEnv]) {
    const hasFirebase = env === productionEnv;
    const buildName = `a build ${hasFirebase ? 'with' : 'without'} Firebase files`;
    const config = introspectConfig(env);
    const { android, ios } = config._internal.modResults;

    void test(`${buildName} requests only the expected Android permissions`, () => {
        const permissions = (android.manifest.manifest['uses-permission'] ?? [])
            .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
            .map(({ $: attributes }) => attributes['android:name']);

        assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
    });

    void test(`${buildName} requests only the expected iOS permissions`, () => {
        const permissions = Object.keys(ios.infoPlist).filter(
            (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_PERMISSION,
        );

        assert.deepEqual(permissions.sort(), EXPECTED_IOS_PERMISSIONS);
    });

    void test(`${buildName} keeps no default permission text`, () => {
        assert.doesNotMatch(JSON.stringify(ios.infoPlist), /Allow \$\(PRODUCT_NAME\)/);
    });

    void test(`${buildName} has no iOS background mode`, () => {
        assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
    });

    void test(`${buildName} is excluded from Android backups`, () => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

        assert.equal(application.$['android:allowBackup'], 'false');
    });

    void test(`${buildName} does not register for Firebase push`, () => {
        const itemName = 'firebase_messaging_auto_init_enabled';

        assert.equal(
            AndroidConfig.Manifest.getMainApplicationMetaDataValue(android.manifest, itemName),
            'false',
        );
    });

    void test(`${buildName} opens the share links of API_BASE_URL`, () => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);
        const linkFilter = activity['intent-filter']?.find((filter) => filter.$?.['android:autoVerify']);

        assert.deepEqual(linkFilter?.data, [
            { $: { 'android:scheme': 'https', 'android:host': 'dayleaf.test', 'android:pathPrefix': '/s/' } },
        ]);
        assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
            'applinks:dayleaf.test',
        ]);
    });

    void test(`${buildName} ${hasFirebase ? 'links and starts' : 'omits'} Crashlytics`, () => {
        assert.equal(listLinkedPackages(env).includes('@react-native-firebase/crashlytics'), hasFirebase);
        assert.equal(ios.podfileProperties['ios.useFrameworks'] === 'static', hasFirebase);
        assert.equal(config.extra?.hasFirebase, hasFirebase);
    });
}

for (const variableName of ['API_BASE_URL', 'GOOGLE_SERVICES_JSON', 'GOOGLE_SERVICES_PLIST']) {
    void test(`a production build fails without ${variableName}`, () => {
        const env = { ...productionEnv, [variableName]: '' };

        assert.throws(() => runCommand('expo config', env), new RegExp(`requires .*${variableName}`));
    });
}
