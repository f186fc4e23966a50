import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { Mailer } from './mailer.js';

const TIMEOUT_MS = 30_000;

export const smtpEnvSchema = z.object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
});

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: z.infer<typeof smtpEnvSchema>): Mailer {
    const transport = createTransport(
        { url: SMTP_URL, connectionTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
        { from: MAIL_FROM },
    );
    return {
        async sendMail(mail) {
            await transport.sendMail(mail);
        },
    };
}
