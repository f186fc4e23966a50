import { eq } from 'drizzle-orm';

import type { JobPayloads } from '../../db/jobQueue.js';
import { reports } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { getOwnedMedia } from '../media/media.service.js';

/** Gives the picture's path and no attachment, because a mailbox is beyond the reach of account deletion. */
export async function sendReportEmail(
    { db, config, mailer, mediaStorage }: Dependencies,
    { reportId }: JobPayloads['sendReportEmail'],
): Promise<void> {
    const [report] = await db.select().from(reports).where(eq(reports.id, reportId));
    if (!report) {
        return;
    }
    const image = report.imageKey && (await getOwnedMedia(db, report.ownerId, report.imageKey));
    await mailer.sendMail({
        to: config.OPERATOR_EMAIL,
        subject: `Dayleaf report: ${report.messageId ? 'assistant message' : 'picture'} (${report.reason})`,
        text: [
            `Report: ${report.id}`,
            `Account: ${report.ownerId}`,
            `Creation: ${report.creationId}`,
            ...(image ? [`Picture file: ${mediaStorage.getFilePath(image, 'original')}`] : []),
            `Comment: ${report.comment ?? 'none'}`,
            '',
            report.reportedText,
        ].join('\n'),
    });
}
