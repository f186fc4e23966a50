import type { JobPayloads } from '../../db/jobQueue.js';
import type { Dependencies } from '../../dependencies.js';
import { limits } from '../../limits.js';
import { getActiveUser } from '../account/account.records.js';
import { createResetCode } from './passwordReset.service.js';

/** Creates the code here, so that it is never stored in a job payload and is fresh after an SMTP outage. */
export async function sendPasswordResetEmail(
    { db, mailer }: Dependencies,
    { userId }: JobPayloads['sendPasswordResetEmail'],
): Promise<void> {
    const user = await getActiveUser(db, userId);
    const code = await createResetCode(db, userId);
    await mailer.sendMail({
        to: user.email,
        subject: 'Your Dayleaf password reset code',
        text: [
            `Your code is ${code}`,
            `Enter it in Dayleaf within ${limits.resetCodeLifetimeMinutes} minutes to choose a new password.`,
            "If you didn't ask for a code, you can ignore this email. Your password stays the same.",
        ].join('\n\n'),
    });
}
