import { Document, Page, StyleSheet, Text, View } from '@react-pdf/renderer';
import type { ReactElement } from 'react';

import type { PaperSize } from '../print.schemas.js';
import { PageFooter } from './PageFooter.js';
import { PictureCard, type Card } from './PictureCard.js';
import { colors, PAGE_SIZES, pageStyle } from './theme.js';
import { UserText } from './UserText.js';

interface CardSheetProps {
    title: string;
    subtitle: string;
    cards: Card[];
    paperSize: PaperSize;
}

const COLUMN_COUNT = 3;

/** In points. Three rows of cards with two lines of text fit on the first sheet. */
const PICTURE_SIZES: Record<PaperSize, number> = { a4: 132, letter: 118 };

const styles = StyleSheet.create({
    title: { fontSize: 26 },
    subtitle: { marginBottom: 4, fontSize: 12, color: colors.muted },
    row: { flexDirection: 'row', gap: 12, marginTop: 10 },
    emptyMessage: { marginTop: 24, fontSize: 16 },
});

export function CardSheet({ title, subtitle, cards, paperSize }: CardSheetProps): ReactElement {
    const rowOffsets = [...cards.keys()].filter((index) => index % COLUMN_COUNT === 0);
    return (
        <Document title={title} creator="Dayleaf">
            <Page size={PAGE_SIZES[paperSize]} style={pageStyle}>
                <UserText style={styles.title} text={title} />
                <Text style={styles.subtitle}>{subtitle}</Text>
                {cards.length === 0 && <Text style={styles.emptyMessage}>Nothing is planned yet.</Text>}
                {rowOffsets.map((offset) => (
                    <View key={offset} style={styles.row} wrap={false}>
                        {cards.slice(offset, offset + COLUMN_COUNT).map((card, index) => (
                            <PictureCard
                                key={index}
                                card={card}
                                ordinal={offset + index + 1}
                                pictureSize={PICTURE_SIZES[paperSize]}
                            />
                        ))}
                    </View>
                ))}
                <PageFooter>
                    <Text render={({ pageNumber, totalPages }) => [pageNumber, totalPages].join(' of ')} />
                </PageFooter>
            </Page>
        </Document>
    );
}
