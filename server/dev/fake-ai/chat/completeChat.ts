import {
    ASSISTANT_SCHEMA_NAME,
    type AssistantInput,
} from '../../../src/integrations/ai/prompts/assistant.prompt.js';
import {
    SCREENING_SCHEMA_NAME,
    type ScreeningInput,
} from '../../../src/integrations/ai/prompts/screening.prompt.js';
import { createAssistantReply } from './assistant.js';
import { screenScene } from './screening.js';

/** `userMessage` is the JSON input of the production prompt that `schemaName` identifies. */
export function completeChat(schemaName: string, userMessage: string): object {
    switch (schemaName) {
        case ASSISTANT_SCHEMA_NAME:
            return createAssistantReply(JSON.parse(userMessage) as AssistantInput);
        case SCREENING_SCHEMA_NAME:
            return screenScene(JSON.parse(userMessage) as ScreeningInput);
        default:
            throw new Error(`Unknown json_schema.name: ${schemaName}`);
    }
}
