import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenColumn } from '@/components/ui/Screen';

interface ChatScrollViewProps extends PropsWithChildren {
    /** Identifies the last item of the chat, and is null before the chat starts. */
    lastItemKey: string | null;
}

/** Scrolls to the end for a new item and when the keyboard resizes it, but not when the outline expands. */
export function ChatScrollView({ lastItemKey, children }: ChatScrollViewProps): ReactElement {
    const scrollViewRef = useRef<ScrollView>(null);
    const revealedKeyRef = useRef<string | null>(null);
    const isMotionReduced = useReducedMotion();

    function handleContentSizeChange(): void {
        if (revealedKeyRef.current === lastItemKey) return;
        revealedKeyRef.current = lastItemKey;
        if (lastItemKey) scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }

    function handleLayout(): void {
        if (lastItemKey) scrollViewRef.current?.scrollToEnd({ animated: false });
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={handleLayout}
            onContentSizeChange={handleContentSizeChange}
            className="flex-1"
            // Content that fills the view would keep its size when an item is added.
            contentContainerClassName={lastItemKey ? undefined : 'grow'}
        >
            <ScreenColumn className="grow gap-2.5 pb-2">{children}</ScreenColumn>
        </ScrollView>
    );
}
