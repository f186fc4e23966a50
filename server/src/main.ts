import { configSchema, parseEnv } from './config.js';
import { migrateDatabase } from './db/migrations.js';
import { createStorePurchaseVerifier } from './integrations/billing/storePurchaseVerifier.js';
import { getStoreOptions, storesEnvSchema } from './integrations/billing/stores.config.js';
import { createSmtpMailer, smtpEnvSchema } from './integrations/mail/smtpMailer.js';
import { exitOnStartupError, registerExitHandlers } from './process.js';
import { startServer } from './server.js';

try {
    const config = parseEnv(
        configSchema.extend(smtpEnvSchema.shape).extend(storesEnvSchema.shape),
        process.env,
    );
    await migrateDatabase(config.DATABASE_URL);
    const server = await startServer({
        config,
        mailer: createSmtpMailer(config),
        purchaseVerifier: createStorePurchaseVerifier(getStoreOptions(config)),
    });
    registerExitHandlers(server);
} catch (error) {
    exitOnStartupError(error);
}
