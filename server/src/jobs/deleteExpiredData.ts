import { subDays } from 'date-fns';
import { lt } from 'drizzle-orm';

import {
    accountWrites,
    dailyUsage,
    passwordResets,
    rateLimits,
    sessions,
    websiteSessions,
} from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { getUsageDate } from '../modules/account/dailyLimit.js';
import { deleteUnreferencedMedia } from '../modules/media/mediaCleanup.js';

/** How long an offline phone can still replay a write, or refer to a file that it uploaded. */
const RETENTION_DAYS = 30;

export async function deleteExpiredData({ db }: Dependencies): Promise<void> {
    const now = new Date();
    const retentionStart = subDays(now, RETENTION_DAYS);

    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(websiteSessions).where(lt(websiteSessions.expiresAt, now));
    await db.delete(passwordResets).where(lt(passwordResets.expiresAt, now));
    await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
    await db.delete(dailyUsage).where(lt(dailyUsage.date, getUsageDate()));
    await db.delete(accountWrites).where(lt(accountWrites.createdAt, retentionStart));
    await deleteUnreferencedMedia(db, retentionStart);
}
