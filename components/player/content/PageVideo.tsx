import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { usePlayback, usePlaybackUri } from '@/hooks/player/usePlayback';

function PlayingVideo({ uri, onEnd }: { uri: string; onEnd: () => void }): ReactElement {
    const player = useVideoPlayer(uri);
    useEventListener(player, 'playToEnd', onEnd);
    useEventListener(player, 'statusChange', ({ status }) => {
        if (status === 'error') onEnd();
    });
    useEffect(() => {
        player.play();
    }, [player]);
    return (
        <View className="absolute inset-0 bg-surface-muted">
            <VideoView
                testID="page-video"
                player={player}
                // The system's controls lead out of Player mode, to full screen and text lookup.
                nativeControls={false}
                allowsVideoFrameAnalysis={false}
                // A SurfaceView ignores the rounded corners of its parent.
                surfaceType="textureView"
                style={styles.video}
            />
        </View>
    );
}

/** Covers the page's picture, which is the poster. It plays on tap only, and never during narration. */
export function PageVideo({ videoKey }: { videoKey: string }): ReactElement | null {
    const { t } = useTranslation();
    const { narrator } = usePlayback();
    const uri = usePlaybackUri(videoKey);
    const [isPlaying, setIsPlaying] = useState(false);

    useEffect(() => narrator.store.subscribe(() => setIsPlaying(false)), [narrator]);

    function toggleVideo(): void {
        narrator.stop();
        setIsPlaying(!isPlaying);
    }

    if (!uri) return null;
    return (
        <>
            {isPlaying && <PlayingVideo uri={uri} onEnd={() => setIsPlaying(false)} />}
            <IconButton
                icon={isPlaying ? X : Play}
                color="accent-foreground"
                iconSize={30}
                accessibilityLabel={t(isPlaying ? 'player.stopVideo' : 'player.playVideo')}
                onPress={toggleVideo}
                className="absolute right-3 bottom-3 size-18 border-4 border-surface bg-accent"
            />
        </>
    );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
