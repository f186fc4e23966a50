import type { ComponentProps, ReactElement } from 'react';

import { MediaImage } from '@/components/media/MediaImage';
import { usePlaybackUri } from '@/hooks/player/usePlayback';

type PlaybackImageProps = Omit<ComponentProps<typeof MediaImage>, 'fileUri' | 'size'>;

/** Always uses the full-size file, which is downloaded ahead of playback; a thumbnail would need a request. */
export function PlaybackImage({ mediaKey = null, ...imageProps }: PlaybackImageProps): ReactElement {
    return <MediaImage fileUri={usePlaybackUri(mediaKey)} {...imageProps} />;
}
