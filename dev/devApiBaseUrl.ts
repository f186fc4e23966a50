import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 4000;

function getMetroHostname(): string {
    if (Platform.OS === 'web') {
        return window.location.hostname;
    }
    return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

/** Returns `EXPO_PUBLIC_API_URL`, else the development server on the machine that runs Metro. */
export function getDevApiBaseUrl(): string {
    return process.env.EXPO_PUBLIC_API_URL ?? `http://${getMetroHostname()}:${DEV_SERVER_PORT}`;
}
