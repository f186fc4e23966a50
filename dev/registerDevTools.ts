import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Asset } from 'expo-asset';
import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

import type { DevAdapters } from './createDevAdapters';
import demoAccounts from './demoAccounts.json';
import { createDevCommands } from './devCommands';

/** Adds the commands to the phone's developer menu, or publishes them for `public/preview.js`. */
export function registerDevTools(adapters: DevAdapters, apiBaseUrl: string): void {
    const commands = createDevCommands(adapters);
    if (Platform.OS !== 'web') {
        const menuItems = commands.map(({ group, name, run }) => ({
            name: `${group}: ${name}`,
            callback: run,
            shouldCollapse: true,
        }));
        registerDevMenuItems(menuItems).catch(console.error);
        return;
    }

    const fontUrls = {
        Fraunces: Asset.fromModule(Fraunces_600SemiBold).uri,
        Lexend: Asset.fromModule(Lexend_400Regular).uri,
    };
    Object.assign(window, { devTools: { commands, demoAccounts, apiBaseUrl, fontUrls } });
    window.parent.postMessage('dev-tools-ready', window.location.origin);
}
