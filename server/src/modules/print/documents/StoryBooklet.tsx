import { Document, Image, Page, StyleSheet, Text } from '@react-pdf/renderer';
import type { ReactElement } from 'react';

import type { PaperSize } from '../print.schemas.js';
import { PageFooter } from './PageFooter.js';
import { PAGE_SIZES, pageStyle } from './theme.js';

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

function getPageFontSize(text: string): number {
    if (text.length > 200) {
        return 18;
    }
    return text.length > 110 ? 22 : 28;
}

export function StoryBooklet({ title, pages, paperSize }: StoryBookletProps): ReactElement {
    const size = PAGE_SIZES[paperSize];
    return (
        <Document title={title} creator="Dayleaf">
            <Page size={size} style={styles.cover}>
                <Text style={[styles.title, { fontSize: title.length > 40 ? 28 : 42 }]}>{title}</Text>
                {pages[0] && <Image src={pages[0].image} style={styles.coverPicture} />}
                <PageFooter />
            </Page>
            {pages.map((page, index) => (
                <Page key={index} size={size} style={pageStyle}>
                    <Image src={page.image} style={styles.picture} />
                    <Text style={[styles.text, { fontSize: getPageFontSize(page.text) }]}>{page.text}</Text>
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
