import { type DocumentProps, renderToBuffer } from '@react-pdf/renderer';
import { format, parseISO } from 'date-fns';
import { and, eq } from 'drizzle-orm';

import type { ReactElement } from 'react';
import { planDays } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import type { ClientAddress } from '../auth/auth.service.js';
import { consumeRateLimit } from '../auth/rateLimits.js';
import { readMedia } from '../media/media.service.js';
import { loadPlanDays } from '../plans/plans.records.js';
import { getOwnedProfile } from '../profiles/profiles.records.js';
import type { SharedContent } from '../shares/shares.schemas.js';
import { getActiveShare, getApprovedContent } from '../shares/shares.service.js';
import { loadActivityCard } from './activityCard.js';
import { CardSheet } from './documents/CardSheet.js';
import { loadFonts } from './documents/fonts.js';
import { StoryBooklet } from './documents/StoryBooklet.js';
import { formatTimer } from './formatTimer.js';
import type { PaperSize } from './print.schemas.js';

// Rendering occupies the event loop, and a share link needs no account.
const PDF_RATE_LIMIT = { name: 'PDF downloads', maxCount: 60, windowMinutes: 10 };

export interface PdfFile {
    fileName: string;
    bytes: Buffer;
}

/** Keeps the letters and digits of `title`, and at most 60 of them, which every file system accepts. */
function createFileName(title: string): string {
    const words = title
        .replace(/['’\p{Variation_Selector}]/gu, '')
        .replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ')
        .trim();
    return `${/^.{1,60}/u.exec(words)?.[0].trim() ?? 'Dayleaf'}.pdf`;
}

async function renderPdf(document: ReactElement<DocumentProps>): Promise<Buffer> {
    await loadFonts();
    return renderToBuffer(document);
}

async function printContent(
    dependencies: Dependencies,
    ownerId: string,
    { type, title, pages }: SharedContent,
    paperSize: PaperSize,
): Promise<PdfFile> {
    const cards = await Promise.all(
        pages.map(async ({ text, imageKey, timerSeconds }) => ({
            text,
            image: await readMedia(dependencies, ownerId, imageKey),
            caption: timerSeconds === null ? '' : formatTimer(timerSeconds),
        })),
    );
    const bytes = await renderPdf(
        type === 'story' ? (
            <StoryBooklet title={title} pages={cards} paperSize={paperSize} />
        ) : (
            <CardSheet title={title} subtitle={`${cards.length} steps`} cards={cards} paperSize={paperSize} />
        ),
    );
    return { fileName: createFileName(title), bytes };
}

export async function printCreation(
    dependencies: Dependencies,
    userId: string,
    creationId: string,
    paperSize: PaperSize,
): Promise<PdfFile> {
    const content = await getApprovedContent(dependencies.db, userId, creationId);
    await consumeRateLimit(dependencies.db, { ...PDF_RATE_LIMIT, subject: userId });
    return printContent(dependencies, userId, content, paperSize);
}

export async function printSharedContent(
    dependencies: Dependencies,
    token: string,
    paperSize: PaperSize,
    clientAddress: ClientAddress,
): Promise<PdfFile> {
    const { owner, content } = await getActiveShare(dependencies, token);
    await consumeRateLimit(dependencies.db, { ...PDF_RATE_LIMIT, subject: clientAddress ?? '' });
    return printContent(dependencies, owner.id, content, paperSize);
}

export async function printPlanDay(
    dependencies: Dependencies,
    userId: string,
    { profileId, date }: { profileId: string; date: string },
    paperSize: PaperSize,
): Promise<PdfFile> {
    const { db } = dependencies;
    const profile = await getOwnedProfile(db, userId, profileId);
    await consumeRateLimit(db, { ...PDF_RATE_LIMIT, subject: userId });
    const [planDay] = await loadPlanDays(db, and(eq(planDays.profileId, profileId), eq(planDays.date, date)));
    const cards = await Promise.all(
        (planDay?.activities ?? []).map((activity) => loadActivityCard(dependencies, userId, activity)),
    );
    const title = `${profile.name}’s day`;
    const subtitle = format(parseISO(date), 'EEEE, d MMMM yyyy');
    const bytes = await renderPdf(
        <CardSheet title={title} subtitle={subtitle} cards={cards} paperSize={paperSize} />,
    );
    return { fileName: createFileName(`${title} ${date}`), bytes };
}
