import type { Write } from './writeSchema';

/** Returns the name or text that the creator typed in `write`, or null if it carries none. */
export function getWriteSubject(write: Write): string | null {
    switch (write.type) {
        case 'saveProfile':
            return write.body.name;
        case 'saveWorldItem':
            return write.body.label;
        case 'sendChatMessage':
            return write.body.text;
        case 'saveCreation':
            return write.body.title;
        case 'saveActivity':
            return write.content.title;
        default:
            return null;
    }
}
