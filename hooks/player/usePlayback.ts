import { createContext, use, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { PlaybackContent } from '@/domain/player/playbackContent';
import {
    INITIAL_PROGRESS,
    updateProgress,
    type Progress,
    type ProgressState,
} from '@/domain/player/playerProgress';
import type { RegisterTap } from '@/domain/player/tapDebounce';
import type { PlayerSettings, Profile } from '@/domain/records';
import { useMediaUri } from '@/hooks/media/useMedia';
import { usePlayableContent } from '@/hooks/player/usePlayableContent';
import { useAccountData } from '@/hooks/useAccountData';
import type { Narrator } from '@/native/narrator';

/** What the screens of one Viewer or one Player mode session share. */
export interface Playback {
    isPlayerMode: boolean;
    /** Null for a shared link, and once the profile has been deleted. */
    profile: Profile | null;
    settings: PlayerSettings;
    canPlayStoredAudio: boolean;
    /** Replaces the account's media, for a shared link. */
    resolveMediaUri?: (key: string) => string | null;
    progressStore: StoreApi<ProgressState>;
    narrator: Narrator;
    /** One debounce for every screen, because each puts its main button under the same finger. */
    registerTap: RegisterTap;
}

export const PlaybackContext = createContext<Playback | null>(null);

export function usePlayback(): Playback {
    const playback = use(PlaybackContext);
    if (!playback) throw new Error('usePlayback requires a PlaybackProvider ancestor.');
    return playback;
}

export function usePlaybackUri(key: string | null): string | null {
    const { resolveMediaUri } = usePlayback();
    const storedUri = useMediaUri(resolveMediaUri ? null : key);
    return key && resolveMediaUri ? resolveMediaUri(key) : storedUri;
}

export function useProgress(key: string): [Progress, (changes: Partial<Progress>) => void] {
    const { progressStore } = usePlayback();
    const progress = useStore(progressStore, ({ progressByKey }) => progressByKey[key] ?? INITIAL_PROGRESS);
    return [progress, (changes) => progressStore.setState((state) => updateProgress(state, key, changes))];
}

/** Returns the approved content with its type. Both outlive the creation's deletion while the caller is mounted. */
export function usePlaybackContent(creationId: string | null): PlaybackContent | null {
    const content = usePlayableContent(creationId);
    const type = useAccountData(({ creations }) => creations[creationId ?? '']?.type);
    const [lastType, setLastType] = useState(type);
    if (type && type !== lastType) setLastType(type);
    return content && lastType ? { ...content, type: lastType } : null;
}
