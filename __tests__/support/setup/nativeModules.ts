import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import type { getMockContext } from 'expo-router/testing-library';

import { nativeAudio } from '@/__tests__/support/nativeAudio';

import type { BottomSheetModal } from './BottomSheetModal';

// A busy CI machine can take seconds to render a screen for the first time.
configure({ asyncUtilTimeout: 10_000 });

// The phone has these two in place of Node's, and libraries detect them when they load.
Object.assign(globalThis, {
    XMLHttpRequest: jest.requireActual<{ default: unknown }>('react-native/Libraries/Network/XMLHttpRequest')
        .default,
    FormData: jest.requireActual<{ default: unknown }>('react-native/Libraries/Network/FormData').default,
});

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => ({
    ...jest.requireActual<object>('react-native-reanimated/mock'),
    useReducedMotion: () => true,
}));

jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
    ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
    BottomSheetModal: jest.requireActual<{ BottomSheetModal: typeof BottomSheetModal }>('./BottomSheetModal')
        .BottomSheetModal,
}));

// Dragging needs measured layouts and the UI thread, so only end-to-end tests cover it.
jest.mock('react-native-sortables', () => jest.requireActual<object>('./sortables'));

// FlashList renders nothing until it has measured itself and its items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Theme variables come from `global.css`, which only Metro compiles.
jest.mock('uniwind', () => ({
    ...jest.requireActual<object>('uniwind'),
    useCSSVariable: (name: string | string[]) =>
        Array.isArray(name) ? name.map(() => '#808080') : '#808080',
}));

jest.mock('expo-font', () => ({ ...jest.requireActual<object>('expo-font'), useFonts: () => [true, null] }));

jest.mock('expo-linking', () => ({
    ...jest.requireActual<object>('expo-linking'),
    createURL: (path: string) => `dayleaf://${path}`,
    getLinkingURL: jest.fn(),
}));

jest.mock(
    'expo-audio/build/AudioModule',
    () => jest.requireActual<{ nativeAudio: object }>('../nativeAudio').nativeAudio,
);

beforeEach(() => {
    nativeAudio.players = [];
    nativeAudio.recorders = [];
});

jest.mock('expo-video', () => jest.requireActual<object>('./expoVideo'));

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// The preset imitates Expo Go, which expo-notifications refuses; the app is a development build.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));

// `require.context` exists only in Metro.
jest.mock('@/providers/routeContext', () => ({
    routeContext: jest
        .requireActual<{ getMockContext: typeof getMockContext }>(
            'expo-router/build/testing-library/mock-config',
        )
        .getMockContext('./app'),
}));
