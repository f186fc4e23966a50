import type { Page } from '@playwright/test';

import { expect, getButton } from './fixtures';

/** Picks the file at `filePath` through the photo source sheet, which must be open. */
export async function pickPhoto(page: Page, filePath: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Choose from gallery').click();
    await (await fileChooser).setFiles(filePath);
    await expect(getButton(page, /^Choose from gallery/)).toBeHidden();
}
