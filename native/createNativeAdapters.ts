import { noop } from 'es-toolkit/function';
import Constants from 'expo-constants';

import type { Adapters, CrashReporter } from '@/domain/adapters';
import { getStoreBillingModule } from '@/modules/store-billing';
import { createStoreBilling } from '@/native/billing';
import { createCrashlyticsReporter } from '@/native/crashReporter';
import { createDeviceAdapters } from '@/native/createDeviceAdapters';
import { createServerEventPush } from '@/native/push';

/** A build without Firebase files has no Firebase native code, and importing the SDK would throw there. */
function createCrashReporter(): CrashReporter {
    return Constants.expoConfig?.extra?.hasFirebase === true
        ? createCrashlyticsReporter(import('@react-native-firebase/crashlytics'))
        : { recordError: noop };
}

export function createNativeAdapters(): Adapters {
    return {
        ...createDeviceAdapters(),
        billing: createStoreBilling(getStoreBillingModule()),
        push: createServerEventPush(),
        crashReporter: createCrashReporter(),
    };
}
