import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/domain/adapters';

export function createCrashlyticsReporter(): CrashReporter {
    return {
        recordError(error) {
            recordError(
                getCrashlytics(),
                error instanceof Error ? error : new Error('A non-Error value was thrown.'),
            );
        },
    };
}
