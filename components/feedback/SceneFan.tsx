import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SCENES, type SceneName } from '@/constants/artwork';

interface SceneFanProps {
    /** The left, center and right pictures. */
    scenes?: [SceneName, SceneName, SceneName];
    height?: number;
}

/** Three illustrated cards, fanned out. Decorative. */
export function SceneFan({
    scenes = ['teeth', 'school', 'pool'],
    height = 150,
}: SceneFanProps): ReactElement {
    const [leftScene, centerScene, rightScene] = scenes;
    const sideStyle = { position: 'absolute', width: height * 0.6, height: height * 0.76 } as const;
    return (
        <View aria-hidden className="items-center justify-center" style={{ height, width: height * 1.5 }}>
            <SceneCard
                scene={leftScene}
                style={{ ...sideStyle, left: 0, transform: [{ rotate: '-8deg' }] }}
            />
            <SceneCard
                scene={rightScene}
                style={{ ...sideStyle, right: 0, transform: [{ rotate: '8deg' }, { scaleX: -1 }] }}
            />
            <SceneCard scene={centerScene} style={{ width: height * 0.84, height }} />
        </View>
    );
}

function SceneCard({ scene, style }: { scene: SceneName; style: ViewStyle }): ReactElement {
    return (
        <View className="rounded-3xl bg-surface p-1.25 shadow-lg" style={style}>
            <Image source={SCENES[scene]} accessibilityLabel="" style={styles.picture} />
        </View>
    );
}

const styles = StyleSheet.create({ picture: { flex: 1, borderRadius: 19 } });
