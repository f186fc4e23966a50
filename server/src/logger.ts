import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

const EMAIL_PATTERN = /[^\s@/]{1,64}@[^\s@]+/g;
const DATA_EXCEPTION_CLASS = '22';

interface SerializedError {
    type: string;
    message?: string;
    code?: unknown;
    stack?: string;
    cause?: SerializedError;
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
    return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Copies only known properties, because libraries attach request bodies and query parameters to errors. */
export function serializeError(error: unknown): SerializedError {
    if (!(error instanceof Error)) {
        return { type: typeof error };
    }
    return {
        type: error.constructor.name,
        message: getRedactedMessage(error),
        code: 'code' in error ? error.code : undefined,
        // A stack starts with the unredacted message.
        stack: error.stack?.split('\n').slice(error.message.split('\n').length).join('\n'),
        cause: error.cause === undefined ? undefined : serializeError(error.cause),
    };
}

function getRedactedMessage(error: Error): string | undefined {
    if (error instanceof DrizzleQueryError) {
        return `Failed query: ${error.query}`;
    }
    const quotesInput =
        error instanceof SyntaxError ||
        (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS));
    return quotesInput ? undefined : error.message.replace(EMAIL_PATTERN, '[email]');
}
