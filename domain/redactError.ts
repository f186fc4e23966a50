const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

/** The `code` of an `AppError` or of an Expo module's error. */
const ERROR_CODE_PATTERN = /^[a-z_]+$/i;

function describeError(error: Error): string {
    const code = 'code' in error ? error.code : null;
    return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? `${error.name} (${code})` : error.name;
}

/**
 * Returns an error with only the type, code and stack frames of `error`. A library's message can quote a
 * name, a story or a URL, and no pattern recognizes those reliably, so the message is dropped.
 */
export function redactError(error: unknown): Error {
    if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown.`);

    const redactedError = new Error(describeError(error));
    const stackFrames = (error.stack ?? '')
        .replace(`: ${error.message}`, '')
        .split('\n')
        .filter((line) => STACK_FRAME_PATTERN.test(line));
    redactedError.stack = [`Error: ${redactedError.message}`, ...stackFrames].join('\n');
    return redactedError;
}
