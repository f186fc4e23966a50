import { randomUUID } from 'node:crypto';

import type { Test } from 'supertest';
import { extractText, getDocumentProxy } from 'unpdf';
import { describe, expect, it } from 'vitest';

import { createDraftCreation, editCreation } from '../support/creationFactories.js';
import {
    createActivity,
    createProfile,
    insertApprovedCreation,
    PLAN_DATE,
    uploadPhoto,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const user = await server.createUser();
const profile = await createProfile(user);

async function downloadPdf(request: Test) {
    const response = await request.expect(200).expect('Content-Type', 'application/pdf');
    const document = await getDocumentProxy(new Uint8Array(response.body));
    const { text } = await extractText(document);
    const { view } = await document.getPage(1);
    const pageTexts = text.map((pageText) => pageText.replace(/\s+/g, ' '));
    return { pageTexts, text: pageTexts.join(' '), sizeInPoints: view.slice(2).map(Math.round) };
}

describe('GET /creations/:id/pdf', () => {
    it('prints a story as a cover and one sheet per page', async () => {
        const { id, title, pages } = await insertApprovedCreation(user, profile.id);

        const pdf = await downloadPdf(user.api.get(`/creations/${id}/pdf`));

        const expectedTexts = [title, ...pages.map((page) => page.text)];
        expect(pdf.pageTexts).toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
    });

    it('prints a routine as numbered cards on one sheet', async () => {
        const { id } = await insertApprovedCreation(user, profile.id, {
            type: 'routine',
            pageTexts: ['Soap', 'Rinse', 'Dry'],
        });

        const pdf = await downloadPdf(user.api.get(`/creations/${id}/pdf`));

        expect(pdf.pageTexts).toEqual([expect.stringContaining('1 Soap 2 Rinse 3 Dry')]);
    });

    it.each(['a4', 'letter'])('fits nine two-line steps on one %s sheet', async (paperSize) => {
        const pageTexts = Array(9).fill('I close the door of the bathroom.');
        const { id } = await insertApprovedCreation(user, profile.id, { type: 'routine', pageTexts });

        const pdf = await downloadPdf(user.api.get(`/creations/${id}/pdf`).query({ paperSize }));

        expect(pdf.pageTexts).toHaveLength(1);
    });

    it.each([
        ['a4', [595, 842]],
        ['letter', [612, 792]],
    ])('uses the %s paper size', async (paperSize, expectedSize) => {
        const { id } = await insertApprovedCreation(user, profile.id);

        const pdf = await downloadPdf(user.api.get(`/creations/${id}/pdf`).query({ paperSize }));

        expect(pdf.sizeInPoints).toEqual(expectedSize);
    });

    it.each(['Zoë Nguyễn Łukasz', 'Ярослав', 'Νίκος', '看牙医', 'ひろし', '민준', '<b>Sam</b> (\\) &amp;'])(
        'prints "%s" as written',
        async (title) => {
            const { id } = await insertApprovedCreation(user, profile.id, { title });

            const pdf = await downloadPdf(user.api.get(`/creations/${id}/pdf`));

            expect(pdf.pageTexts[0]).toContain(title);
        },
    );

    it.each([
        ['story', 16],
        ['routine', 20],
    ] as const)(
        'keeps each 300-character text of the longest %s whole on one sheet',
        async (type, pageCount) => {
            const text = 'We will walk to school with the dog. '.repeat(9).slice(0, 300);
            const { id } = await insertApprovedCreation(user, profile.id, {
                type,
                pageTexts: Array(pageCount).fill(text),
            });

            const pdf = await downloadPdf(user.api.get(`/creations/${id}/pdf?paperSize=letter`));

            expect(pdf.text.split(text)).toHaveLength(pageCount + 1);
        },
    );

    it.each([
        ['<script>"a"</script>; b=../c', 'filename="script a script b c.pdf"'],
        ['Νίκος', `filename*=UTF-8''${encodeURIComponent('Νίκος')}.pdf`],
        ['🐶 ❤️', 'Dayleaf.pdf'],
    ])('derives a safe file name from the title %s', async (title, expectedParameter) => {
        const { id } = await insertApprovedCreation(user, profile.id, { title });

        const response = await user.api.get(`/creations/${id}/pdf`);

        expect(response.headers['content-disposition']).toContain(expectedParameter);
    });

    it.each(['أحمد', 'נועה', 'प्रिया', 'Sam 👩‍⚕️'])('has a glyph for each character of "%s"', async (title) => {
        const { id } = await insertApprovedCreation(user, profile.id, { title });

        const pdf = await downloadPdf(user.api.get(`/creations/${id}/pdf`));

        expect(pdf.text).not.toContain('□');
    });

    it('marks and explains the characters that no font has', async () => {
        const { id } = await insertApprovedCreation(user, profile.id, { title: 'Hello ሰላም' });

        const pdf = await downloadPdf(user.api.get(`/creations/${id}/pdf`));

        expect(pdf.pageTexts[0]).toContain('Hello □□□ Dayleaf can’t print the characters shown as boxes.');
    });

    it('breaks Chinese lines without hyphens', async () => {
        const text = '明天我要去看牙医'.repeat(10);
        const { id } = await insertApprovedCreation(user, profile.id, { pageTexts: Array(4).fill(text) });

        const pdf = await downloadPdf(user.api.get(`/creations/${id}/pdf`));

        expect(pdf.pageTexts[1].replaceAll(' ', '')).toContain(text);
    });

    it('prints the approved content while an edit awaits approval', async () => {
        const creation = await insertApprovedCreation(user, profile.id, { title: 'Approved' });
        await editCreation(user, creation, { title: 'Unfinished' });

        const pdf = await downloadPdf(user.api.get(`/creations/${creation.id}/pdf`));

        expect(pdf.pageTexts[0]).toContain('Approved');
    });

    it('rejects a creation that was never approved', async () => {
        const draft = await createDraftCreation(user);

        const response = await user.api.get(`/creations/${draft.id}/pdf`);

        expect(response.body.code).toBe('not_approved');
    });
});

describe('GET /profiles/:id/plan-days/:date/pdf', () => {
    const choiceOptions = ['Apple', 'Toast'].map((title) => ({ id: randomUUID(), title, imageKey: null }));

    function downloadDay(profileId: string) {
        return downloadPdf(user.api.get(`/profiles/${profileId}/plan-days/${PLAN_DATE}/pdf`));
    }

    it.each([
        ['a time and a timer', { time: '07:30', timerSeconds: 120 }, '7:30 · 2 minutes Breakfast'],
        ['a cancellation', { isCanceled: true }, 'Not today Breakfast'],
        ['a choice', { choiceOptions }, 'Choose one A Apple T Toast Breakfast'],
        ['a replaced activity', { replacedActivity: { title: 'Park', imageKey: null } }, 'Instead of Park'],
    ])('prints an activity with %s', async (_description, overrides, expectedText) => {
        const { id } = await createProfile(user);
        await createActivity(user, id, { imageKey: await uploadPhoto(user), ...overrides });

        const pdf = await downloadDay(id);

        expect(pdf.text).toContain(expectedText);
    });

    it('says so when the day is empty', async () => {
        const pdf = await downloadDay(profile.id);

        expect(pdf.text).toContain('Sam’s day Monday, 1 March 2027 Nothing is planned yet.');
    });
});
