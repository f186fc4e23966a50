import { useState } from 'react';
import type { GestureResponderHandlers } from 'react-native';

import { useTimeout } from '@/hooks/ui/useTimeout';

export const HOLD_DURATION_MS = 3000;
const MAX_HOLD_DISTANCE = 32;

interface Hold {
    startedAt: number;
    pageX: number;
    pageY: number;
}

interface HoldCallbacks {
    onComplete: () => void;
    onEarlyRelease: () => void;
}

interface HoldGesture {
    /** Null while no hold is in progress. */
    startedAt: number | null;
    responderHandlers: GestureResponderHandlers;
}

/** Uses the responder system, because a responder also receives a second touch that lands outside its view. */
export function useHoldGesture({ onComplete, onEarlyRelease }: HoldCallbacks): HoldGesture {
    const [hold, setHold] = useState<Hold | null>(null);
    const endHold = (): void => setHold(null);

    function completeHold(): void {
        endHold();
        onComplete();
    }

    useTimeout(completeHold, hold && HOLD_DURATION_MS, hold);

    return {
        startedAt: hold?.startedAt ?? null,
        responderHandlers: {
            onStartShouldSetResponder: () => true,
            onResponderTerminationRequest: () => false,
            onResponderGrant: ({ nativeEvent: { pageX, pageY } }) =>
                setHold({ startedAt: Date.now(), pageX, pageY }),
            onResponderStart({ nativeEvent: { touches } }) {
                if (touches.length > 1) endHold();
            },
            onResponderMove({ nativeEvent: { pageX, pageY } }) {
                if (hold && Math.hypot(pageX - hold.pageX, pageY - hold.pageY) > MAX_HOLD_DISTANCE) endHold();
            },
            onResponderRelease(event) {
                // The release must not also press the backdrop that has opened under the finger.
                event.preventDefault();
                if (hold) onEarlyRelease();
                endHold();
            },
            onResponderTerminate: endHold,
        },
    };
}
