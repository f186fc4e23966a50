import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';

export const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts a sheet or dialog as open, which hides the screen behind it from screen readers. */
export function useOverlayRegistration(isOpen: boolean): void {
    const setOverlayCount = use(OverlayCountContext);
    useEffect(() => {
        if (!isOpen) return undefined;
        setOverlayCount?.((count) => count + 1);
        return () => setOverlayCount?.((count) => count - 1);
    }, [isOpen, setOverlayCount]);
}
