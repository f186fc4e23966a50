import { and, eq } from 'drizzle-orm';

import { type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { enqueueJob } from '../../db/jobQueue.js';
import { reports } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { requireRecord } from '../../errors.js';
import { loadCreation } from '../creations/creations.records.js';
import type { Creation } from '../creations/creations.schemas.js';
import type { CreateReportRequest } from './reports.schemas.js';

export async function createReport(
    { db }: Dependencies,
    actor: Actor,
    request: CreateReportRequest,
): Promise<void> {
    await runAccountWrite(db, actor, async ({ tx, ownerId }) => {
        const isReplay =
            (await tx.$count(reports, and(eq(reports.id, request.id), eq(reports.ownerId, ownerId)))) > 0;
        if (isReplay) {
            return;
        }
        const creation = await loadCreation(tx, ownerId, request.creationId);
        const [report] = await tx
            .insert(reports)
            .values({ ...request, ...getReportedContent(creation, request), ownerId })
            .onConflictDoNothing()
            .returning();
        await enqueueJob(tx, 'sendReportEmail', { reportId: requireRecord(report, 'report').id });
    });
}

function getReportedContent(
    { messages, pages }: Creation,
    { messageId, pageId }: CreateReportRequest,
): { reportedText: string; imageKey: string | null } {
    if (messageId) {
        const message = messages.find(({ id, role }) => id === messageId && role === 'assistant');
        const { kind, text } = requireRecord(message, 'assistant message');
        const outlineTexts = kind === 'outline' ? pages.map((page) => page.text) : [];
        return { reportedText: [text, ...outlineTexts].join('\n'), imageKey: null };
    }
    const page = requireRecord(
        pages.find(({ id }) => id === pageId),
        'page',
    );
    return { reportedText: `${page.text}\n${page.sceneDescription}`, imageKey: page.imageKey };
}
