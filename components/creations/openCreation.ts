import { router } from 'expo-router';

import type { Creation } from '@/domain/records';

/** Opens the screen that fits the status of `creation`: its chat, the editor or the Viewer. */
export function openCreation({ id, status }: Creation): void {
    if (status === 'drafting') router.navigate({ pathname: '/create', params: { creationId: id } });
    else if (status === 'approved') router.navigate(`/creations/${id}`);
    else router.navigate(`/creations/${id}/edit`);
}
