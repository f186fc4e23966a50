const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Returns the delay before the next attempt after `failureCount` consecutive failures. */
export function getBackoffDelay(failureCount: number): number {
    return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
