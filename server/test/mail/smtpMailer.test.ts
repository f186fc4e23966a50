import { describe, expect, it } from 'vitest';

import { createSmtpMailer } from '../../src/integrations/mail/smtpMailer.js';
import { startSmtpServer } from '../support/smtpServer.js';

const MAIL_FROM = 'Dayleaf <mail@example.com>';
const mail = { to: 'dana@example.com', subject: 'Your code', text: 'Your code is 123456' };

describe('the SMTP mailer', () => {
    it('delivers a mail from MAIL_FROM', async () => {
        const { url, messages } = await startSmtpServer();

        await createSmtpMailer({ SMTP_URL: url, MAIL_FROM }).sendMail(mail);

        expect(messages[0].split('\r\n')).toEqual(
            expect.arrayContaining([`From: ${MAIL_FROM}`, `To: ${mail.to}`, mail.text]),
        );
    });

    it('rejects when the server refuses the connection', async () => {
        const { url } = await startSmtpServer({ isAvailable: false });

        await expect(createSmtpMailer({ SMTP_URL: url, MAIL_FROM }).sendMail(mail)).rejects.toThrow(
            'Service unavailable',
        );
    });
});
