import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Every mounted tab shows the same sync banner, which must be announced once. */
const displayedMessages = new Set<string>();

/** Has VoiceOver say each new `message`. It complements a live region, which only Android supports. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (Platform.OS !== 'ios' || !message || displayedMessages.has(message)) return undefined;
        displayedMessages.add(message);
        AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
        return () => {
            displayedMessages.delete(message);
        };
    }, [message]);
}
