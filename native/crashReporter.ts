import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/domain/adapters';
import { redactError } from '@/domain/redactError';

type CrashlyticsSdk = Pick<typeof Crashlytics, 'getCrashlytics' | 'recordError'>;

function startCrashlytics({ getCrashlytics, recordError }: CrashlyticsSdk): (error: Error) => void {
    // `getCrashlytics` installs a global handler that would report an uncaught error with its message.
    const crashlytics = getCrashlytics();
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
        // That handler also ends the process for an error that is not fatal.
        if (isFatal) reportUncaughtError(redactError(error), isFatal);
        else recordError(crashlytics, redactError(error));
    });
    return (error) => recordError(crashlytics, error);
}

/** Reports crashes and non-fatal errors. It sets no user id, attribute or log line. */
export function createCrashlyticsReporter(sdkImport: Promise<CrashlyticsSdk>): CrashReporter {
    const startup = sdkImport.then(startCrashlytics);
    return {
        recordError(error) {
            void startup.then((sendReport) => sendReport(redactError(error)));
        },
    };
}
