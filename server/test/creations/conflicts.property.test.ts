import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Creation, SaveCreationRequest } from '../../src/modules/creations/creations.schemas.js';
import { buildEdit, saveEdit, waitForCreation } from '../support/creationFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';
import { setUpStory } from './setUpStory.js';

const server = await setUpTestServer();

const stepArbitrary = fc.record({
    deviceIndex: fc.constantFrom(0, 1),
    action: fc.constantFrom('appendMarker', 'sendEdit', 'loseResponse', 'replayEdits', 'syncReplica'),
});

/** Models a phone. Each edit appends a unique marker to the text that the phone currently shows. */
function createDevice(user: TestUser, story: Creation, markers: string[]) {
    let localState: Creation | SaveCreationRequest = story;
    const queuedEdits: SaveCreationRequest[] = [];
    const acknowledgedEdits: SaveCreationRequest[] = [];

    async function sendEdits(edits: SaveCreationRequest[]) {
        for (const edit of edits) {
            await saveEdit(user, story.id, edit);
        }
    }

    return {
        appendMarker() {
            const marker = `[${markers.length}]`;
            const [firstPage, ...otherPages] = localState.pages;
            localState = buildEdit(localState, {
                updatedAt: new Date(Date.UTC(2020, 0, 1, markers.length)).toISOString(),
                pages: [{ ...firstPage, text: firstPage.text + marker }, ...otherPages],
            });
            markers.push(marker);
            queuedEdits.push(localState);
        },
        async sendEdit() {
            await sendEdits(queuedEdits.slice(0, 1));
            acknowledgedEdits.push(...queuedEdits.splice(0, 1));
        },
        loseResponse: () => sendEdits(queuedEdits.slice(0, 1)),
        replayEdits: () => sendEdits(acknowledgedEdits),
        async syncReplica() {
            if (queuedEdits.length === 0) {
                localState = await waitForCreation(user, story.id);
            }
        },
        flushQueue: () => sendEdits(queuedEdits),
    };
}

it('keeps every accepted edit of two devices in the creation or in a copy, and no copy twice', async () => {
    const property = fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
        async (steps) => {
            const { user, story } = await setUpStory(server);
            const markers: string[] = [];
            const devices = [createDevice(user, story, markers), createDevice(user, story, markers)];

            for (const { deviceIndex, action } of steps) {
                await devices[deviceIndex][action]();
            }
            await Promise.all(devices.map((device) => device.flushQueue()));

            const texts = (await user.sync()).creations.map(({ pages }) => pages[0].text);
            expect(markers.filter((marker) => !texts.some((text) => text.includes(marker)))).toEqual([]);
            expect(new Set(texts).size).toBe(texts.length);
        },
    );

    await fc.assert(property, { seed: 20_270_109, numRuns: 25 });
}, 120_000);
