import type { VoiceRow } from '../../db/schema/index.js';
import type { Voice } from './voices.schemas.js';

export function serializeVoice({ id, kind, name, ownerId, state }: VoiceRow): Voice {
    return { id, kind, name, ownerId, state };
}
