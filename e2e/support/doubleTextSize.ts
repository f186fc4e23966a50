import type { Page } from '@playwright/test';

/**
 * A browser has no system font scale, so this doubles each rendered text as a phone would. Unlike on a
 * phone, `fontScale` stays 1 and `maxFontSizeMultiplier` has no effect. Returns a function that reverts it.
 */
export async function doubleTextSize(page: Page) {
    const animations = await page.evaluateHandle(() =>
        Array.from(document.querySelectorAll('[dir="auto"]'), (element) => {
            const { fontSize, lineHeight } = getComputedStyle(element);
            const doubledStyle = { fontSize: `calc(${fontSize} * 2)`, lineHeight: `calc(${lineHeight} * 2)` };
            // A finished animation overrides the inline style, which React owns, without changing it.
            return element.animate(doubledStyle, { fill: 'forwards' });
        }),
    );
    return () => animations.evaluate((items) => items.forEach((animation) => animation.cancel()));
}
