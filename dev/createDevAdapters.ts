import { Platform } from 'react-native';

import { createBrowserMediaFileStorage } from '@/dev/adapters/browserMediaFileStorage';
import { createBrowserNotifications } from '@/dev/adapters/browserNotifications';
import { createBrowserSharing } from '@/dev/adapters/browserSharing';
import { createBrowserKeyValueStorage, createBrowserTokenStorage } from '@/dev/adapters/browserStorage';
import { BrowserTimePicker } from '@/dev/adapters/BrowserTimePicker';
import { createFakeBilling, type FakeBilling } from '@/dev/adapters/fakeBilling';
import { createFakePush, type FakePush } from '@/dev/adapters/fakePush';
import type { Adapters, DeviceAdapters } from '@/domain/adapters';
import { createDeviceAdapters } from '@/native/createDeviceAdapters';
import { createServerEventPush } from '@/native/push';

export interface DevAdapters extends Adapters {
    billing: FakeBilling;
    push: FakePush;
}

function createBrowserAdapters(): DeviceAdapters {
    return {
        tokenStorage: createBrowserTokenStorage(),
        keyValueStorage: createBrowserKeyValueStorage(),
        mediaFileStorage: createBrowserMediaFileStorage(),
        sharing: createBrowserSharing(),
        notifications: createBrowserNotifications(),
        TimePicker: BrowserTimePicker,
    };
}

export function createDevAdapters(): DevAdapters {
    return {
        ...(Platform.OS === 'web' ? createBrowserAdapters() : createDeviceAdapters()),
        billing: createFakeBilling(),
        push: createFakePush(createServerEventPush()),
        crashReporter: { recordError: console.error },
    };
}
