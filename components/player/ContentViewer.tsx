import { Stack } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { StackHeader } from '@/components/shell/Header';
import { Screen } from '@/components/ui/Screen';
import type { PlaybackContent } from '@/domain/player/playbackContent';
import type { ProgressState } from '@/domain/player/playerProgress';
import type { Playback } from '@/hooks/player/usePlayback';

import { ContentPlayer } from './content/ContentPlayer';
import { PlaybackProvider } from './PlaybackProvider';

/** The iOS back swipe would take over the swipe to the previous page. */
const SCREEN_OPTIONS = { gestureEnabled: false };

interface ContentViewerProps extends Partial<
    Pick<Playback, 'profile' | 'canPlayStoredAudio' | 'resolveMediaUri'>
> {
    content: PlaybackContent;
    onClose: () => void;
    /** Replaces the content's title in the header. */
    title?: string;
    /** Buttons at the end of the header. */
    actions?: ReactNode;
}

/** A whole screen that plays `content` as Player mode does, with a close button and no stored progress. */
export function ContentViewer({
    content,
    onClose,
    title = content.title,
    actions,
    profile = null,
    canPlayStoredAudio = content.pages.some(({ audioKey }) => audioKey !== null),
    resolveMediaUri,
}: ContentViewerProps): ReactElement {
    const [progressStore] = useState(() => createStore<ProgressState>(() => ({ progressByKey: {} })));
    return (
        <PlaybackProvider
            isPlayerMode={false}
            profile={profile}
            canPlayStoredAudio={canPlayStoredAudio}
            resolveMediaUri={resolveMediaUri}
            progressStore={progressStore}
        >
            <Stack.Screen options={SCREEN_OPTIONS} />
            <Screen>
                <View className="flex-1">
                    <View className="absolute inset-x-0 top-0 z-10">
                        <StackHeader dismissal="close" onDismiss={onClose} title={title} trailing={actions} />
                    </View>
                    <ContentPlayer content={content} progressKey="viewer" />
                </View>
            </Screen>
        </PlaybackProvider>
    );
}
