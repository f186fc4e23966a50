import { buildCreation, buildProfile } from '@/__tests__/support/factories';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import type { Creation } from '@/domain/records';

function buildProfiles() {
    return [buildProfile({ defaultOutfit: 'red hoodie' })];
}

export function renderChat(draft?: Creation, options?: RenderAppOptions) {
    return renderApp({
        url: draft ? `/create?creationId=${draft.id}` : '/create',
        profiles: buildProfiles(),
        creations: draft ? [draft] : [],
        ...options,
    });
}

export async function renderEditor(creation = buildCreation(), options?: RenderAppOptions) {
    const url = `/creations/${creation.id}/edit`;
    const app = await renderApp({ url, profiles: buildProfiles(), creations: [creation], ...options });
    return { ...app, url, getStoredCreation: () => app.server.getData().creations[creation.id] };
}
