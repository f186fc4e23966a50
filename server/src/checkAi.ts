import { parseEnv } from './config.js';
import { createAiClient } from './integrations/ai/ai.client.js';
import { aiEnvSchema } from './integrations/ai/ai.config.js';
import { checkAiCapabilities } from './modules/health/aiChecks.js';
import { exitOnStartupError } from './process.js';

try {
    const ai = createAiClient(parseEnv(aiEnvSchema, process.env));
    for await (const { capability, durationMs, errorMessage } of checkAiCapabilities(ai)) {
        if (errorMessage === null) {
            console.log(`ok      ${capability} (${durationMs} ms)`);
        } else {
            console.log(`FAILED  ${capability}: ${errorMessage}`);
            process.exitCode = 1;
        }
    }
} catch (error) {
    exitOnStartupError(error);
}
