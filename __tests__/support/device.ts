import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppState, DeviceEventEmitter, Linking, type AppStateStatus } from 'react-native';

import { flushPromises } from '@/__tests__/support/launchServices';
import type { TestPhone } from '@/__tests__/support/testPhone';

const APP_STATE_EVENT = 'test.appState';
const NETWORK_EVENT = 'test.network';
const LINK_EVENT = 'test.link';

function toAppUrl(url: string): string {
    return url.startsWith('/') ? `dayleaf://${url}` : url;
}

/** Makes the mocked system modules deliver the events of this file, for a launch at `initialUrl`. */
export function connectDeviceEvents(phone: TestPhone, initialUrl: string): void {
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) =>
        DeviceEventEmitter.addListener(`${APP_STATE_EVENT}.${type}`, listener),
    );
    jest.mocked(getLinkingURL).mockReturnValue(toAppUrl(initialUrl));
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(toAppUrl(initialUrl));
    jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) =>
        DeviceEventEmitter.addListener(LINK_EVENT, listener),
    );
    jest.spyOn(NetInfo, 'addEventListener').mockImplementation((listener) => {
        const reportState = (): void => {
            listener({ isConnected: phone.hasNetwork } as NetInfoState);
        };
        const subscription = DeviceEventEmitter.addListener(NETWORK_EVENT, reportState);
        reportState();
        return () => {
            subscription.remove();
        };
    });
}

/** Runs `action`, then lets the requests, storage and rendering that it causes finish. */
export async function actAndSettle(action?: () => unknown): Promise<void> {
    await act(async () => {
        await action?.();
        await flushPromises();
    });
}

export async function setNetwork(phone: TestPhone, hasNetwork: boolean): Promise<void> {
    phone.hasNetwork = hasNetwork;
    await actAndSettle(() => {
        DeviceEventEmitter.emit(NETWORK_EVENT);
    });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
    AppState.currentState = state;
    await actAndSettle(() => {
        DeviceEventEmitter.emit(`${APP_STATE_EVENT}.change`, state);
    });
}

/** Delivers a deep link to the running app. `url` is a full URL or a route such as `/s/token`. */
export async function openLink(url: string): Promise<void> {
    await actAndSettle(() => {
        DeviceEventEmitter.emit(LINK_EVENT, { url: toAppUrl(url) });
    });
}

/** Has an effect only under the Android preset. */
export async function pressAndroidBack(): Promise<void> {
    await actAndSettle(() => {
        DeviceEventEmitter.emit('hardwareBackPress');
    });
}
