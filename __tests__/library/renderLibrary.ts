import { screen } from '@testing-library/react-native';

import { buildProfile } from '@/__tests__/support/factories';
import { pressButton } from '@/__tests__/support/pressControl';
import { renderApp, type RenderAppOptions, type TestApp } from '@/__tests__/support/renderApp';
import type { Creation } from '@/domain/records';

const OPTIONS_LABEL_PREFIX = /^Options for /;

export function renderLibrary(creations: Creation[], options?: RenderAppOptions): Promise<TestApp> {
    return renderApp({ url: '/library', profiles: [buildProfile()], creations, ...options });
}

export async function renderActions(creation: Creation, options?: RenderAppOptions): Promise<TestApp> {
    const app = await renderLibrary([creation], options);
    await pressButton(`Options for ${creation.title}`);
    return app;
}

/** Sorted, because the order of recycled cells in the tree is not their order on the screen. */
export function getCardTitles(): string[] {
    return screen
        .queryAllByLabelText(OPTIONS_LABEL_PREFIX)
        .map((button) => button.props.accessibilityLabel.replace(OPTIONS_LABEL_PREFIX, ''))
        .sort();
}
