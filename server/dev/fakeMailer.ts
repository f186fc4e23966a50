import type { Mail, Mailer } from '../src/integrations/mail/mailer.js';

export interface FakeMailer extends Mailer {
    /** Oldest first. */
    sentMail: Mail[];
}

export function createFakeMailer(): FakeMailer {
    const sentMail: Mail[] = [];
    return {
        sentMail,
        sendMail(mail) {
            sentMail.push(mail);
            return Promise.resolve();
        },
    };
}
