import { Image, Path, StyleSheet, Svg, Text, View } from '@react-pdf/renderer';
import type { ReactElement } from 'react';

import { colors } from './theme.js';
import { markMissingGlyphs } from './UserText.js';

export interface LabeledPicture {
    text: string;
    image: Buffer | null;
}

interface CardPictureProps {
    picture: LabeledPicture;
    size: number;
    isCrossedOut?: boolean;
}

const styles = StyleSheet.create({
    initial: {
        backgroundColor: colors.accentSoft,
        color: colors.accent,
        alignItems: 'center',
        justifyContent: 'center',
    },
    cross: { position: 'absolute' },
});

/** Shows the first letter of `picture.text` when there is no image. */
export function CardPicture({ picture, size, isCrossedOut = false }: CardPictureProps): ReactElement {
    const frame = { width: size, height: size, borderRadius: size / 9, opacity: isCrossedOut ? 0.45 : 1 };
    const [initial] = markMissingGlyphs(picture.text.toUpperCase());
    return (
        <View style={{ width: size, height: size }}>
            {picture.image ? (
                <Image src={picture.image} style={[frame, { objectFit: 'cover' }]} />
            ) : (
                <View style={[frame, styles.initial]}>
                    <Text style={{ fontSize: size / 2.5 }}>{initial}</Text>
                </View>
            )}
            {isCrossedOut && (
                <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.cross}>
                    <Path d="M3 3L21 21M21 3L3 21" stroke={colors.foreground} strokeLinecap="round" />
                </Svg>
            )}
        </View>
    );
}
