import { Document, Image, Page, StyleSheet, Text } from '@react-pdf/renderer';
import type { ReactElement } from 'react';

import type { PaperSize } from '../print.schemas.js';
import { PageFooter } from './PageFooter.js';
import { PAGE_SIZES, pageStyle } from './theme.js';
import { UserText } from './UserText.js';

interface StoryBookletProps {
    title: string;
    pages: { text: string; image: Buffer }[];
    paperSize: PaperSize;
}

const styles = StyleSheet.create({
    cover: { ...pageStyle, justifyContent: 'center' },
    coverPicture: { width: 380, height: 380, borderRadius: 32, objectFit: 'cover', alignSelf: 'center' },
    title: { marginBottom: 36, textAlign: 'center' },
    picture: { width: 470, height: 470, borderRadius: 28, objectFit: 'cover', alignSelf: 'center' },
    text: { width: 470, marginTop: 24, alignSelf: 'center', lineHeight: 1.35 },
});

const DOUBLE_WIDTH_PATTERN = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}]/gu;

/** The largest size at which a text of `maxWidth` Latin characters fits below the picture. */
const PAGE_FONT_SIZES = [
    { maxWidth: 110, fontSize: 28 },
    { maxWidth: 200, fontSize: 22 },
    { maxWidth: 300, fontSize: 18 },
];
const MIN_PAGE_FONT_SIZE = 14;

function getPageFontSize(text: string): number {
    const width = text.length + (text.match(DOUBLE_WIDTH_PATTERN)?.length ?? 0);
    return PAGE_FONT_SIZES.find(({ maxWidth }) => width <= maxWidth)?.fontSize ?? MIN_PAGE_FONT_SIZE;
}

export function StoryBooklet({ title, pages, paperSize }: StoryBookletProps): ReactElement {
    const size = PAGE_SIZES[paperSize];
    return (
        <Document title={title} creator="Dayleaf">
            <Page size={size} style={styles.cover}>
                <UserText style={{ ...styles.title, fontSize: title.length > 40 ? 28 : 42 }} text={title} />
                {pages[0] && <Image src={pages[0].image} style={styles.coverPicture} />}
                <PageFooter />
            </Page>
            {pages.map((page, index) => (
                <Page key={index} size={size} style={pageStyle}>
                    <Image src={page.image} style={styles.picture} />
                    <UserText
                        style={{ ...styles.text, fontSize: getPageFontSize(page.text) }}
                        text={page.text}
                    />
                    <PageFooter>
                        <Text>
                            {index + 1} of {pages.length}
                        </Text>
                    </PageFooter>
                </Page>
            ))}
        </Document>
    );
}
