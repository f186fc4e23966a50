import { expect, type Page } from '@playwright/test';

/** react-native-web gives every enabled `Pressable` a `tabindex` of 0, whether or not it has a role. */
const CONTROL_SELECTOR = '#root :is([tabindex="0"], button, a, input, textarea):not([aria-hidden="true"] *)';

/** Runs in the page, so it cannot use anything from this module. The target sizes are those of LOOK.md. */
function findControlDefects(elements: HTMLElement[]) {
    const isPlayerMode = elements.some(({ ariaLabel }) => ariaLabel === 'Leave Player mode');

    function isScrollView(element: HTMLElement) {
        return element.matches('div:not([role])') && /auto|scroll/.test(getComputedStyle(element).overflow);
    }

    function hasMinTargetSize(element: HTMLElement) {
        // The gate's dialogs are for the creator.
        const minSize = isPlayerMode && !element.closest('[role="dialog"]') ? 64 : 48;
        const maxWidth = Math.floor(innerWidth / (element.dataset.testid === 'weekday-cell' ? 7 : 1));
        return element.offsetHeight >= minSize && element.offsetWidth >= Math.min(minSize, maxWidth);
    }

    function describeDefect(element: HTMLElement) {
        const name = (element.ariaLabel ?? element.innerText).trim();
        if (!name) return `no accessible name: ${element.outerHTML.slice(0, 200)}`;
        if (!element.matches('[role], button, a, input, textarea')) return `"${name}" has no role`;
        if (!hasMinTargetSize(element)) return `"${name}" is ${element.offsetWidth}x${element.offsetHeight}`;
        return null;
    }

    return elements
        .filter((element) => element.checkVisibility() && !isScrollView(element))
        .flatMap((element) => describeDefect(element) ?? []);
}

/** Fails on a visible control with no role, no accessible name or less than its minimum target size. */
export async function checkControls(page: Page, captureName: string) {
    const defects = await page.locator(CONTROL_SELECTOR).evaluateAll(findControlDefects);
    expect.soft(defects, `control defects on ${captureName}`).toEqual([]);
}
