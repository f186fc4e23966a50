import { useEffect, useRef } from 'react';

import { useShowError } from '@/hooks/ui/useErrorMessage';
import { enablePlaybackMode } from '@/native/audioMode';
import { playNarration } from '@/native/narration';

/** Returns a function that says `text` with device speech, and interrupts its previous call. */
export function useSpeechPreview(): (text: string, rate: number) => Promise<void> {
    const controllerRef = useRef<AbortController>(null);
    const showError = useShowError();

    useEffect(() => () => controllerRef.current?.abort(), []);

    return async (text, rate) => {
        const controller = new AbortController();
        controllerRef.current?.abort();
        controllerRef.current = controller;
        await enablePlaybackMode().catch(showError);
        await playNarration({ text, audioUri: null, rate }, controller.signal);
    };
}
