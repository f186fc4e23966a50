import { StyleSheet, Text, View } from '@react-pdf/renderer';
import type { ReactElement } from 'react';

import { CardPicture, type LabeledPicture } from './CardPicture.js';
import { colors } from './theme.js';
import { UserText } from './UserText.js';

export interface Card extends LabeledPicture {
    /** The time of day and the timer duration, or an empty string. */
    caption: string;
    isCanceled?: boolean;
    replacedActivity?: LabeledPicture | null;
    choiceOptions?: LabeledPicture[];
}

interface PictureCardProps {
    card: Card;
    ordinal: number;
    pictureSize: number;
}

const CARD_WIDTH = 166;

const styles = StyleSheet.create({
    card: { width: CARD_WIDTH, padding: 10, gap: 6, border: `1 solid ${colors.border}`, borderRadius: 16 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    header: { minHeight: 22 },
    ordinal: { fontSize: 15, color: colors.accent },
    caption: { flex: 1, fontSize: 10, color: colors.muted },
    checkBox: { width: 22, height: 22, border: `1.5 solid ${colors.foreground}`, borderRadius: 6 },
    picture: { alignItems: 'center' },
    options: { justifyContent: 'center', gap: 4 },
    optionText: { flex: 1, fontSize: 9 },
    optionCircle: { width: 12, height: 12, border: `1 solid ${colors.foreground}`, borderRadius: 6 },
    text: { textAlign: 'center' },
});

/** A card cannot continue on the next sheet, so line breaks in `text` must not make it taller than one. */
function collapseWhitespace(text: string): string {
    return text.replace(/\s+/g, ' ');
}

function ChoiceOptions({ options, height }: { options: LabeledPicture[]; height: number }): ReactElement {
    return (
        <View style={[styles.options, { minHeight: height }]}>
            {options.map((option, index) => (
                <View key={index} style={styles.row}>
                    <CardPicture picture={option} size={options.length === 2 ? 54 : 36} />
                    <UserText style={styles.optionText} text={collapseWhitespace(option.text)} />
                    <View style={styles.optionCircle} />
                </View>
            ))}
        </View>
    );
}

export function PictureCard({ card, ordinal, pictureSize }: PictureCardProps): ReactElement {
    const { isCanceled = false, choiceOptions = [], replacedActivity } = card;
    const textStyle = {
        fontSize: card.text.length > 60 ? 10 : 13,
        textDecoration: isCanceled ? 'line-through' : 'none',
    } as const;
    return (
        <View style={styles.card}>
            <View style={[styles.row, styles.header]}>
                <Text style={styles.ordinal}>{ordinal}</Text>
                <Text style={styles.caption}>{isCanceled ? 'Not today' : card.caption}</Text>
                {!isCanceled && <View style={styles.checkBox} />}
            </View>
            {choiceOptions.length > 0 && !isCanceled ? (
                <ChoiceOptions options={choiceOptions} height={pictureSize} />
            ) : (
                <View style={styles.picture}>
                    <CardPicture picture={card} size={pictureSize} isCrossedOut={isCanceled} />
                </View>
            )}
            <UserText style={{ ...styles.text, ...textStyle }} text={collapseWhitespace(card.text)} />
            {replacedActivity && (
                <View style={styles.row}>
                    <CardPicture picture={replacedActivity} size={36} isCrossedOut />
                    <UserText
                        style={styles.caption}
                        text={`Instead of ${collapseWhitespace(replacedActivity.text)}`}
                    />
                </View>
            )}
        </View>
    );
}
