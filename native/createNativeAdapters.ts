import type { Adapters } from '@/domain/adapters';
import { createCrashlyticsReporter } from '@/native/crashReporter';
import { createDeviceAdapters } from '@/native/createDeviceAdapters';
import { createServerEventPush } from '@/native/push';

export function createNativeAdapters(): Adapters {
    return {
        ...createDeviceAdapters(),
        push: createServerEventPush(),
        crashReporter: createCrashlyticsReporter(),
    };
}
