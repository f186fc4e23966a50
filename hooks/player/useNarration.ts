import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { PlaybackPage } from '@/domain/player/playbackContent';
import { applyNamePronunciation, NARRATION_RATES } from '@/domain/player/speech';
import { usePlayback, usePlaybackUri, type Playback } from '@/hooks/player/usePlayback';
import type { Utterance } from '@/native/narrator';

export interface NarrationControl {
    utteranceId: string;
    toggleNarration: () => void;
}

interface NarrationOptions {
    /** A new `id` stops the narration of the previous one. */
    id: string;
    text: string;
    audioUri?: string | null;
    /** Overrides the profile's automatic narration. */
    isTapOnly?: boolean;
}

function createUtterance(
    { profile, settings }: Playback,
    { id, text, audioUri = null }: NarrationOptions,
): Utterance {
    const spokenText = profile ? applyNamePronunciation(text, profile) : text;
    return { id, text: spokenText, audioUri, rate: NARRATION_RATES[settings.narrationSpeed] };
}

function hasUtterance({ queue }: { queue: Utterance[] }, id: string): boolean {
    return queue.some((utterance) => utterance.id === id);
}

/** Returns a function that says `text` at once, with device speech. */
export function useSpeakText(): (text: string) => void {
    const playback = usePlayback();
    return (text) => playback.narrator.play(createUtterance(playback, { id: text, text }));
}

/** Separate from `useNarration`, so that the start and the end of a narration do not render its screen. */
export function useIsUtterancePlaying(utteranceId: string): boolean {
    return useStore(usePlayback().narrator.store, (state) => hasUtterance(state, utteranceId));
}

/** Narrates what the calling screen shows, automatically or on tap, and stops when that changes. */
export function useNarration(options: NarrationOptions): NarrationControl {
    const playback = usePlayback();
    const { narrator, settings } = playback;
    const { id, isTapOnly = false } = options;

    const startAutomaticNarration = useEffectEvent(() => {
        // It is queued so that it never interrupts the person's own words, such as "I'm ready".
        if (settings.narrationMode === 'automatic' && !isTapOnly)
            narrator.enqueue(createUtterance(playback, options));
    });

    useEffect(() => {
        startAutomaticNarration();
        return () => {
            if (hasUtterance(narrator.store.getState(), id)) narrator.stop();
        };
    }, [narrator, id]);

    return {
        utteranceId: id,
        toggleNarration: () =>
            hasUtterance(narrator.store.getState(), id)
                ? narrator.stop()
                : narrator.play(createUtterance(playback, options)),
    };
}

/** Without a tier that includes narration, device speech previews the page, on tap only. */
export function usePageNarration({ id, text, audioKey }: PlaybackPage): NarrationControl {
    const { canPlayStoredAudio } = usePlayback();
    const audioUri = usePlaybackUri(canPlayStoredAudio ? audioKey : null);
    return useNarration({ id, text, audioUri, isTapOnly: !canPlayStoredAudio });
}
