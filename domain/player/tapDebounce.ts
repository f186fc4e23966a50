export const TAP_PAUSE_MS = 700;

/** Records a tap, and returns whether it follows a pause of `TAP_PAUSE_MS`. Ignored taps extend the pause. */
export type RegisterTap = () => boolean;

export function createTapDebounce(): RegisterTap {
    let lastTapAt = -Infinity;
    return () => {
        const now = Date.now();
        // The absolute value keeps Done working after the device's clock is set back.
        const isAccepted = Math.abs(now - lastTapAt) >= TAP_PAUSE_MS;
        lastTapAt = now;
        return isAccepted;
    };
}
