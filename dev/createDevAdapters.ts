import { Platform } from 'react-native';

import { createBrowserMediaFileStorage } from '@/dev/adapters/browserMediaFileStorage';
import { createBrowserSharing } from '@/dev/adapters/browserSharing';
import { createBrowserKeyValueStorage, createBrowserTokenStorage } from '@/dev/adapters/browserStorage';
import { BrowserTimePicker } from '@/dev/adapters/BrowserTimePicker';
import { createFakePush, type FakePush } from '@/dev/adapters/fakePush';
import type { Adapters, DeviceAdapters } from '@/domain/adapters';
import { createDeviceAdapters } from '@/native/createDeviceAdapters';
import { createServerEventPush } from '@/native/push';

export interface DevAdapters extends Adapters {
    push: FakePush;
}

function createBrowserAdapters(): DeviceAdapters {
    return {
        tokenStorage: createBrowserTokenStorage(),
        keyValueStorage: createBrowserKeyValueStorage(),
        mediaFileStorage: createBrowserMediaFileStorage(),
        sharing: createBrowserSharing(),
        TimePicker: BrowserTimePicker,
    };
}

export function createDevAdapters(): DevAdapters {
    return {
        ...(Platform.OS === 'web' ? createBrowserAdapters() : createDeviceAdapters()),
        push: createFakePush(createServerEventPush()),
        crashReporter: { recordError: console.error },
    };
}
