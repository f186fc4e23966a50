import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import cors from 'cors';

import demoAccounts from '../../dev/demoAccounts.json' with { type: 'json' };
import { configSchema, parseEnv } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { exitOnStartupError, registerExitHandlers } from '../src/process.js';
import { startServer } from '../src/server.js';
import { createDatabaseIfMissing } from './createDatabase.js';
import { createDefaultEnv, devEnvSchema } from './devConfig.js';
import { createDevRouter } from './devRoutes.js';
import { startFakeAiService, type FakeAiService } from './fake-ai/fakeAiService.js';
import { renderImage } from './fake-ai/images/renderImage.js';
import { renderSpeech } from './fake-ai/speech/renderSpeech.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier.js';
import { seedDemoAccounts, seedDemoContent } from './seed/seedDemoData.js';

const PREVIEW_URL = 'http://localhost:8081/preview.html';
const MAX_RANDOM_IMAGE_DELAY_MS = 1200;

/** Without `imageDelayMs`, a random delay makes the pictures of a creation arrive one by one. */
function startIllustratedFakeAi(imageDelayMs: number | undefined): Promise<FakeAiService> {
    return startFakeAiService({
        renderSpeech,
        async renderImage(prompt, referenceImages) {
            const [image] = await Promise.all([
                renderImage(prompt, referenceImages),
                setTimeout(imageDelayMs ?? randomInt(MAX_RANDOM_IMAGE_DELAY_MS)),
            ]);
            return image;
        },
    });
}

async function seedDemoData(apiUrl: string, isAiFake: boolean): Promise<void> {
    const client = await seedDemoAccounts(apiUrl);
    for (const [tier, { email, password }] of Object.entries(demoAccounts)) {
        console.log(`Demo login (${tier} tier): ${email} / ${password}`);
    }
    // The library takes about 70 pictures, which a real service may charge for.
    if (isAiFake) {
        await seedDemoContent(client);
        console.log('The demo library and plans are ready.');
    }
}

try {
    const devEnv = parseEnv(devEnvSchema, process.env);
    const fakeAi = devEnv.AI_BASE_URL ? null : await startIllustratedFakeAi(devEnv.FAKE_AI_IMAGE_DELAY_MS);
    const config = parseEnv(configSchema, {
        ...createDefaultEnv(devEnv.PORT),
        ...process.env,
        ...fakeAi?.env,
    });
    await createDatabaseIfMissing(config.DATABASE_URL);
    await migrateDatabase(config.DATABASE_URL);

    const mailer = createFakeMailer();
    const server = await startServer({
        config,
        mailer,
        purchaseVerifier: createFakePurchaseVerifier(),
        middleware: [
            createDevRouter(mailer, fakeAi),
            cors({ exposedHeaders: ['Content-Disposition', 'Retry-After'], maxAge: 600 }),
        ],
    });
    registerExitHandlers(server);

    if (server.port !== null) {
        const apiUrl = `http://localhost:${server.port}`;
        console.log(
            `Server and website: ${apiUrl} (${fakeAi ? 'fake AI service' : config.AI_PROVIDER_NAME})`,
        );
        console.log(`App preview: ${PREVIEW_URL}`);
        if (devEnv.SEED_DEMO_DATA) {
            await seedDemoData(apiUrl, fakeAi !== null).catch((error: unknown) => {
                console.error(`The demo data is incomplete. ${String(error)}`);
            });
        }
    }
} catch (error) {
    exitOnStartupError(error);
}
