import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { createTapDebounce } from '@/domain/player/tapDebounce';
import { DEFAULT_PLAYER_SETTINGS } from '@/domain/records';
import { PlaybackContext, type Playback } from '@/hooks/player/usePlayback';
import { useAdapters } from '@/hooks/useServices';
import { enablePlaybackMode } from '@/native/audioMode';
import { createNarrator } from '@/native/narrator';

type PlaybackProviderProps = PropsWithChildren<Omit<Playback, 'settings' | 'narrator' | 'registerTap'>>;

export function PlaybackProvider({
    isPlayerMode,
    profile,
    canPlayStoredAudio,
    resolveMediaUri,
    progressStore,
    children,
}: PlaybackProviderProps): ReactElement {
    const { crashReporter } = useAdapters();
    const [narrator] = useState(createNarrator);
    const [registerTap] = useState(createTapDebounce);

    useFocusEffect(
        useCallback(() => {
            enablePlaybackMode().catch(crashReporter.recordError);
            const subscription = AppState.addEventListener('change', (state) => {
                if (state === 'background') narrator.stop();
            });
            return () => {
                subscription.remove();
                narrator.stop();
            };
        }, [crashReporter, narrator]),
    );

    const playback = useMemo(() => {
        const settings = profile?.playerSettings ?? DEFAULT_PLAYER_SETTINGS;
        return {
            isPlayerMode,
            profile,
            settings,
            canPlayStoredAudio,
            resolveMediaUri,
            progressStore,
            narrator,
            registerTap,
        };
    }, [isPlayerMode, profile, canPlayStoredAudio, resolveMediaUri, progressStore, narrator, registerTap]);

    return <PlaybackContext value={playback}>{children}</PlaybackContext>;
}
