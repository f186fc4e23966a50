import { expect, type Locator, type Page } from '@playwright/test';

function getBounds(locator: Locator) {
    return locator.evaluate((element) => element.getBoundingClientRect());
}

/** Presses `handle` and waits until its row is drawn larger, which shows that the drag has started. */
async function startDrag(page: Page, handle: Locator) {
    await handle.hover();
    const { width: initialWidth } = await getBounds(handle);
    await page.mouse.down();
    try {
        await expect
            .poll(async () => (await getBounds(handle)).width, { timeout: 3000 })
            .toBeGreaterThan(initialWidth);
    } catch (error) {
        await page.mouse.up();
        throw error;
    }
}

/** Drags the row at `fromIndex` of a `ReorderableList` onto the row at `toIndex`. */
export async function dragRow(page: Page, fromIndex: number, toIndex: number) {
    const handles = page.getByTestId('drag-handle');
    // The list ignores a press until it has measured its rows.
    await expect(() => startDrag(page, handles.nth(fromIndex))).toPass();

    const { x, y, width, height } = await getBounds(handles.nth(toIndex));
    await page.mouse.move(x + width / 2, y + height / 2, { steps: 40 });
    await page.mouse.up();
}
