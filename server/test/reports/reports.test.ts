import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createGeneratedCreation } from '../support/creationFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function setUpReport() {
    const user = await server.createUser();
    const creation = await createGeneratedCreation(user);
    const id = randomUUID();

    function postReport(fields: object) {
        return user.api
            .post('/reports')
            .send({ id, creationId: creation.id, reason: 'inaccurate', ...fields });
    }
    async function listReportMail() {
        await server.waitForJobs();
        return server.sentMail.filter((mail) => mail.text.includes(id));
    }
    return { user, creation, postReport, listReportMail };
}

describe('POST /reports', () => {
    it('emails a reported assistant message to the operator', async () => {
        const { creation, postReport, listReportMail } = await setUpReport();
        const [, message] = creation.messages;

        await postReport({ messageId: message.id }).expect(202);

        expect(await listReportMail()).toMatchObject([
            { to: 'operator@example.com', text: expect.stringContaining(message.text) },
        ]);
    });

    it('sends one email on replay', async () => {
        const { creation, postReport, listReportMail } = await setUpReport();
        await postReport({ pageId: creation.pages[0].id }).expect(202);

        await postReport({ pageId: creation.pages[0].id }).expect(202);

        expect(await listReportMail()).toHaveLength(1);
    });

    it('keeps a reported picture after the creation is deleted', async () => {
        const { user, creation, postReport } = await setUpReport();
        await postReport({ pageId: creation.pages[0].id }).expect(202);

        await user.api.delete(`/creations/${creation.id}`).expect(204);

        expect((await user.api.get(`/media/${creation.pages[0].imageKey}`)).status).toBe(200);
    });

    it('requires messageId or pageId', async () => {
        const { postReport } = await setUpReport();

        expect((await postReport({})).body.code).toBe('validation_failed');
    });
});
