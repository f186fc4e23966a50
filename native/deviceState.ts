import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/domain/adapters';

/** Tells TanStack Query when the phone has a network and when the app is in the foreground. */
export function observeDeviceState(): Unsubscribe {
    // NetInfo's reachability probe contacts a third-party host; a failed sync gives the same information.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopNetworkSubscription = NetInfo.addEventListener(({ isConnected }) => {
        onlineManager.setOnline(isConnected !== false);
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
        focusManager.setFocused(state === 'active');
    });
    return () => {
        stopNetworkSubscription();
        appStateSubscription.remove();
    };
}
