import { StartupError } from './errors.js';
import type { RunningServer } from './server.js';

// Container platforms commonly send SIGKILL 30 seconds after SIGTERM.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Prints a `StartupError` without its stack trace and exits. Rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
    if (error instanceof StartupError) {
        console.error(error.message);
        process.exit(1);
    }
    throw error;
}

/** Stops `server` gracefully on SIGINT or SIGTERM, and logs a crash through the redacting logger. */
export function registerExitHandlers(server: RunningServer): void {
    const { logger } = server.dependencies;
    let isStopping = false;

    function shutDown(signal: NodeJS.Signals): void {
        if (isStopping) {
            return;
        }
        isStopping = true;
        logger.info({ signal }, 'Shutting down');
        setTimeout(() => {
            logger.error(
                { timeoutMs: SHUTDOWN_TIMEOUT_MS },
                'Shutdown timed out; unfinished jobs will be retried',
            );
            process.exit(1);
        }, SHUTDOWN_TIMEOUT_MS);
        void server.stop().then(() => process.exit(0));
    }

    process.on('SIGINT', shutDown);
    process.on('SIGTERM', shutDown);
    process.on('uncaughtException', (error) => {
        logger.fatal({ err: error }, 'Uncaught exception');
        process.exit(1);
    });
}
