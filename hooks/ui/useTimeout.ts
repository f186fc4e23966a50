import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` after `delayMs`. A null `delayMs` cancels the timeout, and a new `resetKey` restarts it. */
export function useTimeout(onTimeout: () => void, delayMs: number | null, resetKey?: unknown): void {
    const handleTimeout = useEffectEvent(onTimeout);
    useEffect(() => {
        if (delayMs === null) return undefined;
        const timeout = setTimeout(() => handleTimeout(), delayMs);
        return () => clearTimeout(timeout);
    }, [delayMs, resetKey]);
}
