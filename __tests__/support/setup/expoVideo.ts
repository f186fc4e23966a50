import { EventEmitter } from 'expo';
import { useState } from 'react';

export const VideoView = 'VideoView';

export function useVideoPlayer(source: unknown, setUp?: (player: object) => void): object {
    const [player] = useState(() => {
        const methods = { play: jest.fn(), pause: jest.fn(), replay: jest.fn() };
        const createdPlayer = Object.assign(new EventEmitter(), methods, {
            source,
            status: 'readyToPlay',
            playing: false,
        });
        setUp?.(createdPlayer);
        return createdPlayer;
    });
    return player;
}
