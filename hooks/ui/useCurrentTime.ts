import { useEffect, useState } from 'react';

/** Returns epoch milliseconds, updated every `intervalMs` until `endTime` has passed. */
export function useCurrentTime(intervalMs: number, endTime: number): number {
    const [now, setNow] = useState(() => Date.now());
    const isTicking = now < endTime;

    useEffect(() => {
        if (!isTicking) return undefined;
        const interval = setInterval(() => setNow(Date.now()), intervalMs);
        return () => clearInterval(interval);
    }, [intervalMs, isTicking]);

    return now;
}
