import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';

import { checkControls } from './checkControls';
import { doubleTextSize } from '../support/doubleTextSize';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = {
    small: { width: 320, height: 568 },
    tablet: { width: 820, height: 1180 },
    landscape: { width: 844, height: 390 },
};

/** Saves a screenshot once two consecutive frames are equal, which waits out animations and image loads. */
async function saveStableScreenshot(page: Page, fileName: string) {
    let previousFrame: Buffer | undefined;
    await expect(async () => {
        const frame = await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, fileName),
            animations: 'disabled',
        });
        const isStable = previousFrame?.equals(frame);
        previousFrame = frame;
        expect(isStable, `${fileName} is still changing`).toBe(true);
    }).toPass({ intervals: [250], timeout: 20_000 });
}

/** Resizes the window, and fails if that closes an open sheet or leaves it out of view. */
async function resizeViewport(page: Page, viewport: ViewportSize) {
    const dialogs = await page.getByRole('dialog').all();
    await page.setViewportSize(viewport);
    for (const dialog of dialogs) await expect(dialog).toBeInViewport();
}

async function checkAccessibility(page: Page, name: string) {
    const { violations } = await new AxeBuilder({ page })
        // Inactive screens stay mounted. A phone skips them, but a browser keeps them in the tab order.
        .disableRules('aria-hidden-focus')
        .analyze();
    const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/** Captures the current state in light and dark, and fails on a serious axe finding or a defective control. */
export async function captureScreen(page: Page, name: string) {
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await saveStableScreenshot(page, `${colorScheme}/${name}.png`);
        await checkAccessibility(page, name);
    }
    await checkControls(page, name);
}

/** Also captures the current state with 200% text, on a small phone, on a tablet and in landscape. */
export async function captureMainScreen(page: Page, name: string) {
    await captureScreen(page, name);

    const restoreTextSize = await doubleTextSize(page);
    await saveStableScreenshot(page, `large-text/${name}.png`);
    await restoreTextSize();

    for (const [viewportName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
        await resizeViewport(page, viewport);
        await saveStableScreenshot(page, `${viewportName}/${name}.png`);
        await checkControls(page, `${viewportName}/${name}`);
    }
    await resizeViewport(page, PHONE_VIEWPORT);
}

/** Captures a short-lived state while `page.clock` is paused. It skips axe, which needs running timers. */
export async function capturePausedScreen(page: Page, name: string) {
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await saveStableScreenshot(page, `${colorScheme}/${name}.png`);
    }
    await checkControls(page, name);
}
