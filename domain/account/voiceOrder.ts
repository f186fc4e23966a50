import { orderBy } from 'es-toolkit/array';

import type { Voice } from '@/domain/records';

/** Returns the stock voices, whose fixed ids ascend in display order, and then the cloned ones. */
export function sortVoices(voices: Voice[]): Voice[] {
    return orderBy(voices, ['kind', 'id'], ['desc', 'asc']);
}
